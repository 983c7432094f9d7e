-- +goose Up
INSERT INTO towns (name, federal_state) VALUES
    ('Düsseldorf', 'NW'),
    ('Wuppertal', 'NW'),
    ('Erkrath', 'NW'),
    ('Schwelm', 'NW'),
    ('Hagen', 'NW'),
    ('Arnsberg', 'NW'),
    ('Sundern', 'NW'),
    ('Sost', 'NW'),
    ('Werl', 'NW'),
    ('Bayreuth', 'BY'),
    ('Kemnath', 'BY'),
    ('Marktredwitz', 'BY'),
    ('Münchberg', 'BY'),
    ('Selb', 'BY'),
    ('Waldsassen', 'BY'),
    ('Weiden', 'BY'),
    ('Bad Segeberg', 'SH'),
    ('Großflecken', 'SH');

-- +goose Down
DELETE FROM towns WHERE id NOT IN (SELECT town_id FROM branches);
