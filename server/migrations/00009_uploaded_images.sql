-- +goose Up
-- An object of the bucket without a row here is never deleted.
CREATE TABLE uploaded_images (
    file_name    text PRIMARY KEY,
    unused_since timestamptz
);

-- Every image_url column must appear here, or the photos that only it references are deleted.
-- The file name identifies a photo, because S3_PUBLIC_URL can change.
CREATE VIEW image_references AS
SELECT split_part(image_url, '/', -1) AS file_name
FROM (
    SELECT image_url FROM branches
    UNION ALL SELECT image_url FROM items
    UNION ALL SELECT image_url FROM rewards
    UNION ALL SELECT image_url FROM order_lines
    UNION ALL SELECT image_url FROM redemptions
) AS image_urls
WHERE image_url IS NOT NULL;

CREATE INDEX branches_image_idx ON branches (split_part(image_url, '/', -1)) WHERE image_url IS NOT NULL;
CREATE INDEX items_image_idx ON items (split_part(image_url, '/', -1)) WHERE image_url IS NOT NULL;
CREATE INDEX rewards_image_idx ON rewards (split_part(image_url, '/', -1)) WHERE image_url IS NOT NULL;
CREATE INDEX order_lines_image_idx ON order_lines (split_part(image_url, '/', -1)) WHERE image_url IS NOT NULL;
CREATE INDEX redemptions_image_idx ON redemptions (split_part(image_url, '/', -1)) WHERE image_url IS NOT NULL;

INSERT INTO uploaded_images (file_name) SELECT DISTINCT file_name FROM image_references;

-- +goose Down
DROP INDEX branches_image_idx, items_image_idx, rewards_image_idx, order_lines_image_idx, redemptions_image_idx;
DROP VIEW image_references;
DROP TABLE uploaded_images;
