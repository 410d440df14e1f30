export const ROTA_TABLES_SQL = `
CREATE TABLE rotaSettings (
  fixtureId TEXT PRIMARY KEY REFERENCES fixtures (id) ON DELETE CASCADE,
  keeperMode TEXT NOT NULL CHECK (keeperMode IN ('single', 'shared', 'everyone')),
  keeperIds TEXT NOT NULL CHECK (json_valid(keeperIds)),
  positionMode TEXT NOT NULL CHECK (positionMode IN ('keep', 'cover', 'rotate')),
  abilityBalance INTEGER NOT NULL CHECK (abilityBalance IN (0, 1)),
  strongStart INTEGER NOT NULL CHECK (strongStart IN (0, 1)),
  strongFinish INTEGER NOT NULL CHECK (strongFinish IN (0, 1)),
  fewerChanges INTEGER NOT NULL CHECK (fewerChanges IN (0, 1)),
  changeEvery INTEGER CHECK (changeEvery >= 1),
  customChanges TEXT CHECK (customChanges IS NULL OR json_valid(customChanges)),
  CONSTRAINT oneChangeSchedule CHECK ((changeEvery IS NULL) != (customChanges IS NULL))
) STRICT;

CREATE TABLE rotas (
  fixtureId TEXT PRIMARY KEY REFERENCES fixtures (id) ON DELETE CASCADE,
  version INTEGER NOT NULL CHECK (version >= 1),
  seed INTEGER NOT NULL,
  signature TEXT NOT NULL,
  editedByHand INTEGER NOT NULL CHECK (editedByHand IN (0, 1)),
  plannedAt TEXT NOT NULL
) STRICT;

CREATE TABLE rotaSegments (
  id TEXT PRIMARY KEY,
  fixtureId TEXT NOT NULL REFERENCES fixtures (id) ON DELETE CASCADE,
  startMinute INTEGER NOT NULL CHECK (startMinute >= 0),
  endMinute INTEGER NOT NULL CHECK (endMinute > startMinute),
  assignments TEXT NOT NULL CHECK (json_valid(assignments)),
  version INTEGER NOT NULL CHECK (version >= 1),
  UNIQUE (fixtureId, version, startMinute)
) STRICT;
`;
