-- +goose Up
-- The sessions whose device has accepted the push. A retry goes to the user's other devices.
ALTER TABLE notifications ADD COLUMN pushed_device_ids uuid[] NOT NULL DEFAULT '{}';

-- +goose Down
ALTER TABLE notifications DROP COLUMN pushed_device_ids;
