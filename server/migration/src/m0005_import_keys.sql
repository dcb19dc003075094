-- The name and number under which a roster import added the player. Importing the same file again
-- finds the player by it, also after they changed their name or number.
ALTER TABLE memberships ADD COLUMN import_key text;
