-- Every write reads all of the player's sessions, which on a busy server are each on a different
-- page of the table. With these columns in the index, they are read from a few adjacent pages.
CREATE INDEX sessions_history_idx ON sessions (player_id, receipt_sequence)
    INCLUDE (id, drill_id, local_date, reps, exit_velo_mph, throw_velo_mph, distance_ft, rep_time_sec);
DROP INDEX sessions_player_id_receipt_sequence_idx;

-- A built-in drill has every team's sessions, so a player's metric history needs both columns.
CREATE INDEX ON sessions (drill_id, player_id);
DROP INDEX sessions_drill_id_idx;
