-- +goose Up
-- A ring buffer per Android device: slot_collapse_ids[n] is the collapse id that slot n shows.
ALTER TABLE push_devices
    ADD COLUMN slot_collapse_ids text[] NOT NULL DEFAULT '{}',
    ADD COLUMN next_slot integer NOT NULL DEFAULT 1;

-- +goose Down
ALTER TABLE push_devices DROP COLUMN slot_collapse_ids, DROP COLUMN next_slot;
