const COUNT_CHANGE = "BEGIN UPDATE backup_state SET change_count = change_count + 1; END;";

const JOURNAL_TRIGGERS = ["letters", "entries", "event_tags", "entry_tags", "attachments"]
  .flatMap((table) =>
    ["INSERT", "UPDATE", "DELETE"].map(
      (operation) =>
        `CREATE TRIGGER ${table}_track_${operation.toLowerCase()}
         AFTER ${operation} ON ${table} ${COUNT_CHANGE}`,
    ),
  )
  .join("\n");

export const CREATE_BACKUP_STATE = `
  CREATE TABLE backup_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    journal_id TEXT NOT NULL,
    change_count INTEGER NOT NULL
  );
  INSERT INTO backup_state VALUES (1, lower(hex(randomblob(6))), 0);

  ${JOURNAL_TRIGGERS}

  -- Settings are written with INSERT OR REPLACE. No other preference is part of a backup.
  CREATE TRIGGER preferences_track_settings AFTER INSERT ON preferences
  WHEN NEW.key = 'settings' ${COUNT_CHANGE}

  -- One JSON value per kind of target.
  CREATE TABLE backup_targets (kind TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID;
`;
