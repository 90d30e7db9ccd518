export const CREATE_JOURNAL = `
  -- The long columns come last, so reading a summary does not walk their overflow pages.
  CREATE TABLE letters (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('date', 'mood', 'event')),
    state TEXT NOT NULL CHECK (state IN ('draft', 'sealed', 'unlocked', 'read')),
    unlock_date TEXT,
    unlock_mood TEXT,
    goal_text TEXT,
    reply_to_id TEXT REFERENCES letters (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    envelope_color TEXT NOT NULL,
    created_at TEXT NOT NULL,
    sealed_at TEXT,
    sealed_date TEXT,
    goal_completed_at TEXT,
    unlocked_at TEXT,
    first_read_at TEXT,
    first_read_date TEXT,
    last_read_at TEXT,
    title_search TEXT NOT NULL,
    body_search TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX letters_by_creation ON letters (created_at, id);
  CREATE INDEX letters_by_state ON letters (state, created_at, id);
  CREATE INDEX letters_by_kind ON letters (kind, created_at, id);
  CREATE INDEX letters_by_kind_and_state ON letters (kind, state, created_at, id);
  CREATE INDEX letters_by_unlock_date ON letters (state, unlock_date, id);
  CREATE INDEX letters_by_unlock_mood ON letters (state, unlock_mood, sealed_date);
  CREATE INDEX letters_by_unlock_time ON letters (state, unlocked_at, id);
  CREATE INDEX letters_by_first_read ON letters (first_read_date, first_read_at, id);
  CREATE INDEX letters_by_reply ON letters (reply_to_id);

  CREATE TRIGGER letters_keep_sealed_content
  BEFORE UPDATE OF title, body, kind, unlock_date, unlock_mood, goal_text, sealed_at, sealed_date
  ON letters WHEN OLD.state <> 'draft'
  BEGIN SELECT RAISE(ABORT, 'letter content is immutable unless state is draft'); END;

  CREATE TRIGGER letters_keep_state_order
  BEFORE UPDATE OF state ON letters
  WHEN OLD.state || '>' || NEW.state
    NOT IN ('draft>sealed', 'sealed>unlocked', 'unlocked>read', 'read>read')
  BEGIN SELECT RAISE(ABORT, 'letter state must advance by one step'); END;

  -- COUNT(*) visits every row; this table keeps the counts in constant time.
  CREATE TABLE letter_counts (
    kind TEXT NOT NULL,
    state TEXT NOT NULL,
    letter_count INTEGER NOT NULL,
    PRIMARY KEY (kind, state)
  ) WITHOUT ROWID;

  CREATE TRIGGER letters_count_insert AFTER INSERT ON letters BEGIN
    INSERT INTO letter_counts VALUES (NEW.kind, NEW.state, 1)
    ON CONFLICT DO UPDATE SET letter_count = letter_count + 1;
  END;

  CREATE TRIGGER letters_count_update AFTER UPDATE OF kind, state ON letters BEGIN
    UPDATE letter_counts SET letter_count = letter_count - 1
    WHERE kind = OLD.kind AND state = OLD.state;
    INSERT INTO letter_counts VALUES (NEW.kind, NEW.state, 1)
    ON CONFLICT DO UPDATE SET letter_count = letter_count + 1;
  END;

  CREATE TRIGGER letters_count_delete AFTER DELETE ON letters BEGIN
    UPDATE letter_counts SET letter_count = letter_count - 1
    WHERE kind = OLD.kind AND state = OLD.state;
  END;

  CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    mood TEXT NOT NULL,
    latitude REAL,
    longitude REAL,
    place_label TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    note_search TEXT NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX entries_by_date ON entries (date, created_at, id, mood);
  CREATE INDEX entries_by_mood ON entries (mood, date, created_at, id);

  CREATE TABLE event_tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    last_used_at TEXT
  );
  CREATE INDEX event_tags_by_last_use ON event_tags (last_used_at);

  CREATE TABLE entry_tags (
    entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES event_tags (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (entry_id, tag_id)
  ) WITHOUT ROWID;
  CREATE INDEX entry_tags_by_tag ON entry_tags (tag_id);

  CREATE TRIGGER entry_tags_record_use AFTER INSERT ON entry_tags BEGIN
    UPDATE event_tags
    SET last_used_at = max(
      coalesce(last_used_at, ''),
      (SELECT updated_at FROM entries WHERE id = NEW.entry_id)
    )
    WHERE id = NEW.tag_id;
  END;

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    owner_type TEXT NOT NULL CHECK (owner_type IN ('letter', 'entry')),
    owner_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('photo', 'audio', 'video', 'file')),
    local_uri TEXT NOT NULL UNIQUE,
    file_name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    duration_sec REAL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX attachments_by_owner ON attachments (owner_type, owner_id, position);

  -- These three triggers pass while the owner has no row: a restore inserts attachments before
  -- their letters, and a deletion removes the letter first.
  CREATE TRIGGER attachments_keep_sealed_insert BEFORE INSERT ON attachments
  WHEN NEW.owner_type = 'letter' AND (SELECT state FROM letters WHERE id = NEW.owner_id) <> 'draft'
  BEGIN SELECT RAISE(ABORT, 'letter attachments are immutable unless state is draft'); END;

  CREATE TRIGGER attachments_keep_sealed_update BEFORE UPDATE ON attachments
  WHEN OLD.owner_type = 'letter' AND (SELECT state FROM letters WHERE id = OLD.owner_id) <> 'draft'
  BEGIN SELECT RAISE(ABORT, 'letter attachments are immutable unless state is draft'); END;

  CREATE TRIGGER attachments_keep_sealed_delete BEFORE DELETE ON attachments
  WHEN OLD.owner_type = 'letter' AND (SELECT state FROM letters WHERE id = OLD.owner_id) <> 'draft'
  BEGIN SELECT RAISE(ABORT, 'letter attachments are immutable unless state is draft'); END;

  -- Small JSON values, such as the settings and the entitlement.
  CREATE TABLE preferences (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID;
`;
