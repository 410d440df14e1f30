export const LIVE_LOG_TABLE_SQL = `
CREATE TABLE liveLogEntries (
  fixtureId TEXT NOT NULL REFERENCES fixtures (id) ON DELETE CASCADE,
  sequence INTEGER NOT NULL CHECK (sequence >= 0),
  occurredAt INTEGER NOT NULL,
  clockMs INTEGER NOT NULL CHECK (clockMs >= 0),
  action TEXT NOT NULL CHECK (json_valid(action)),
  PRIMARY KEY (fixtureId, sequence)
) STRICT, WITHOUT ROWID;
`;
