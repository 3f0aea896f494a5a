/** Entry `n` upgrades the schema from `PRAGMA user_version` n. Released entries never change. */
export const MIGRATIONS = [
  `
  CREATE TABLE queue_items (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    json TEXT NOT NULL
  );

  CREATE TABLE cached_farms (
    user_id TEXT NOT NULL,
    farm_id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (user_id, farm_id)
  );

  CREATE TABLE cached_boxes (
    user_id TEXT NOT NULL,
    farm_id TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (user_id, farm_id, id)
  );

  -- user_id and farm_id are empty for a value that belongs to no user or to no farm.
  CREATE TABLE stored_values (
    user_id TEXT NOT NULL,
    farm_id TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (user_id, farm_id, key)
  );
  `,
];
