export const RECORD_TABLES_SQL = `
CREATE TABLE matchEvents (
  id TEXT PRIMARY KEY,
  fixtureId TEXT NOT NULL REFERENCES fixtures (id) ON DELETE CASCADE,
  minute INTEGER CHECK (minute >= 0),
  sequence INTEGER NOT NULL CHECK (sequence >= 0),
  type TEXT NOT NULL CHECK (type IN (
    'goal', 'assist', 'penaltyScored', 'penaltyMissed', 'save', 'yellow', 'red', 'goalAgainst', 'sub', 'positionChange',
    'injury', 'injuryReturn', 'lateArrival', 'sinBin', 'sinBinReturn', 'powerPlayStart', 'powerPlayEnd'
  )),
  playerId TEXT REFERENCES players (id),
  replacedPlayerId TEXT REFERENCES players (id),
  position TEXT CHECK (position IN ('GK', 'DEF', 'MID', 'FWD')),
  linkedEventId TEXT REFERENCES matchEvents (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX matchEventsByFixture ON matchEvents (fixtureId, type, playerId);
CREATE INDEX matchEventsByPlayer ON matchEvents (playerId);
CREATE INDEX matchEventsByReplacedPlayer ON matchEvents (replacedPlayerId);
CREATE INDEX matchEventsByLinkedEvent ON matchEvents (linkedEventId);

CREATE TABLE playerMatches (
  fixtureId TEXT NOT NULL REFERENCES fixtures (id) ON DELETE CASCADE,
  playerId TEXT NOT NULL REFERENCES players (id),
  minutesPlayed INTEGER NOT NULL CHECK (minutesPlayed >= 0),
  keeperMinutes INTEGER NOT NULL CHECK (keeperMinutes >= 0),
  defenceMinutes INTEGER NOT NULL CHECK (defenceMinutes >= 0),
  midfieldMinutes INTEGER NOT NULL CHECK (midfieldMinutes >= 0),
  forwardMinutes INTEGER NOT NULL CHECK (forwardMinutes >= 0),
  possibleMinutes INTEGER NOT NULL CHECK (possibleMinutes >= minutesPlayed),
  started INTEGER NOT NULL CHECK (started IN (0, 1)),
  startPosition TEXT CHECK (startPosition IN ('GK', 'DEF', 'MID', 'FWD')),
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  note TEXT CHECK (length(note) <= 2000),
  potm INTEGER NOT NULL CHECK (potm IN (0, 1)),
  PRIMARY KEY (fixtureId, playerId),
  CONSTRAINT positionMinutesWithinPlayed CHECK (
    keeperMinutes + defenceMinutes + midfieldMinutes + forwardMinutes <= minutesPlayed
  )
) STRICT, WITHOUT ROWID;
CREATE INDEX playerMatchesByPlayer ON playerMatches (playerId);
`;
