export const TEAM_TABLES_SQL = `
CREATE TABLE teams (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  defaultFormat INTEGER NOT NULL CHECK (defaultFormat BETWEEN 3 AND 11),
  colour TEXT NOT NULL,
  keeperCredit TEXT NOT NULL CHECK (keeperCredit IN ('full', 'half', 'none')),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE seasons (
  id TEXT PRIMARY KEY,
  teamId TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  startDate TEXT NOT NULL,
  endDate TEXT NOT NULL CHECK (endDate >= startDate)
) STRICT;
CREATE INDEX seasonsByTeam ON seasons (teamId, startDate);

CREATE TABLE players (
  id TEXT PRIMARY KEY,
  teamId TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  number INTEGER CHECK (number BETWEEN 0 AND 99),
  positions TEXT NOT NULL CHECK (json_valid(positions)),
  ability INTEGER NOT NULL CHECK (ability BETWEEN 1 AND 5),
  notInGoal INTEGER NOT NULL CHECK (notInGoal IN (0, 1)),
  photoPath TEXT,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1))
) STRICT;
CREATE INDEX playersByTeam ON players (teamId);
CREATE UNIQUE INDEX activeShirtNumbers ON players (teamId, number) WHERE archived = 0;
`;
