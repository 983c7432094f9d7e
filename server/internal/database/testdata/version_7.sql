-- Rows for every table, as stored at migration 00007. Do not adapt it to a later schema.
INSERT INTO shops VALUES ('00000000-0000-4000-8000-000000000001', 'Bäckerei Muster', 'bakery',
    'Bäckerei Muster GmbH', 'Hauptstraße 1', '40213', 'Düsseldorf', 'shop@example.test', 'DE000000001', true);
INSERT INTO branches VALUES ('00000000-0000-4000-8000-000000000002', (SELECT id FROM towns WHERE name = 'Düsseldorf'),
    '00000000-0000-4000-8000-000000000001', 'Backstube am Markt', 'Marktgasse 12', '40213', '0221 4710100',
    51.2259, 6.7724, NULL, 'cover-bread', '{"tue": [["06:00", "18:00"]], "wed": [["06:00", "18:00"]]}',
    '[{"date": "2027-02-08", "ranges": []}]', true, '{40213}', 15, 12, 14, NULL, true, 5);
INSERT INTO categories VALUES ('00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 'Snacks', 0);
INSERT INTO items VALUES ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000002',
    '00000000-0000-4000-8000-000000000003', 'Dein Snack', 'Frisch belegt', 170,
    'https://images.example.test/images/5f0c7c0e-8d5b-4b53-9d55-1f6f2d1c9a01.jpg', NULL, true, '2027-02-02',
    '{wheat}', '{}', 'vegan', 7, '{"amount": 200, "unit": "g"}', 'Deutschland', 0, true, 0);
INSERT INTO component_groups VALUES ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000002',
    'Belag', 1, 2, 0);
INSERT INTO components VALUES ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000002',
    '00000000-0000-4000-8000-000000000005', 'Gouda', 80, NULL, true, NULL, '{milk}', '{}', 'vegetarian', 0);

INSERT INTO profiles VALUES ('00000000-0000-4000-8000-000000000007', 'https://issuer.example.test', 'lena', 'token',
    'Lena Hoffmann', 'lena@example.test', NULL, 'customer', NULL, 1, true, 'de', '2027-02-02 08:00Z', NULL);
INSERT INTO sessions VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000007', '2027-05-03 08:00Z');
INSERT INTO sign_in_attempts VALUES (gen_random_uuid(), 'google', 'state', 'nonce', 'verifier', 'app-state',
    'challenge', 'de.frischweg.app://sign-in', NULL, NULL, '2027-02-02 08:00Z');
INSERT INTO invitations VALUES (gen_random_uuid(), 'hash', 'operator', NULL, '2027-02-09 08:00Z');
INSERT INTO addresses VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000007', 'Uferweg 18', '40213',
    'Düsseldorf', '0171 3920012', 'Hinterhaus', '2027-02-02 08:00Z');
INSERT INTO favorites VALUES ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000002');
INSERT INTO recommendations VALUES (gen_random_uuid(), '00000000-0000-4000-8000-000000000007', 'Bäckerei Kamp', 'Werl',
    NULL, 'new', '2027-02-02 08:00Z');

-- A collected order of three snacks, one of which was refunded.
INSERT INTO orders VALUES ('00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000007',
    'Lena Hoffmann', '00000000-0000-4000-8000-000000000002', 'hash', 'pickup', 'collected', '2027-02-02 08:15Z', NULL,
    750, 29, 779, 250, 1, 'ABC234', 'CAPTURE1', 5, '2027-02-02 08:00Z', '2027-02-02 08:15Z', '2027-02-02 08:00Z',
    NULL, NULL, 1);
INSERT INTO order_lines VALUES ('00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000008', 0,
    '00000000-0000-4000-8000-000000000004', 'Dein Snack', 3, 1, 250,
    '[{"componentId": "00000000-0000-4000-8000-000000000006", "name": "Gouda", "priceCents": 80}]', 'Ohne Salz', 7,
    '{wheat,milk}', '{}', 'vegetarian', 'https://images.example.test/images/5f0c7c0e-8d5b-4b53-9d55-1f6f2d1c9a01.jpg',
    NULL);
INSERT INTO order_events (order_id, status, actor, created_at)
VALUES ('00000000-0000-4000-8000-000000000008', 'collected', 'staff', '2027-02-02 08:15Z');
INSERT INTO order_number_counters VALUES ('00000000-0000-4000-8000-000000000002', '2027-02-02', 1);
INSERT INTO paid_order_counters VALUES ('00000000-0000-4000-8000-000000000007', 1);
INSERT INTO payments VALUES ('00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000008',
    '00000000-0000-4000-8000-000000000002', 'paypal', 'completed', NULL, 'ORDER1', 'CAPTURE1', gen_random_uuid(),
    779, 779, 250, 54, true, 750, 0, 29, '2027-02-02 08:00Z', '2027-02-02 08:00Z', NULL);
INSERT INTO refunds VALUES ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000008',
    '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000002', 'completed', 'staff',
    'line_refunded', NULL, '00000000-0000-4000-8000-000000000009', 1, 'REFUND1', gen_random_uuid(), 250, 0, 250, 0, 0,
    '2027-02-02 08:10Z', '2027-02-02 08:10Z');
INSERT INTO mail_outbox (kind, order_id, refund_id, attempt_count, next_attempt_at)
VALUES ('refund', '00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000011', 1, '2027-02-02 08:11Z');

INSERT INTO rewards VALUES ('00000000-0000-4000-8000-000000000012', 'Becher Kaffee', '', 4, 220, true, 9, NULL, NULL);
INSERT INTO redemptions VALUES ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000007',
    '00000000-0000-4000-8000-000000000012', 'Becher Kaffee', 4, 220, NULL, NULL, 'XYZ789', 'issued', NULL, NULL,
    '2027-02-02 09:00Z');
INSERT INTO point_entries VALUES
    (gen_random_uuid(), '00000000-0000-4000-8000-000000000007', 5, 'order', '00000000-0000-4000-8000-000000000008',
        'Backstube am Markt', '2027-02-02 08:15Z'),
    (gen_random_uuid(), '00000000-0000-4000-8000-000000000007', -4, 'redeem', '00000000-0000-4000-8000-000000000013',
        'Becher Kaffee', '2027-02-02 09:00Z');
