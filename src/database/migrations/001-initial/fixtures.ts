export const FIXTURE_TABLES_SQL = `
CREATE TABLE tournamentDays (
  id TEXT PRIMARY KEY,
  teamId TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
  seasonId TEXT NOT NULL REFERENCES seasons (id),
  date TEXT NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60)
) STRICT;
CREATE INDEX tournamentDaysByTeam ON tournamentDays (teamId, date);
CREATE INDEX tournamentDaysBySeason ON tournamentDays (seasonId);

CREATE TABLE fixtures (
  id TEXT PRIMARY KEY,
  teamId TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
  seasonId TEXT NOT NULL REFERENCES seasons (id),
  tournamentDayId TEXT REFERENCES tournamentDays (id) ON DELETE CASCADE,
  opponent TEXT NOT NULL CHECK (length(opponent) BETWEEN 1 AND 60),
  kickOff TEXT NOT NULL,
  venue TEXT NOT NULL CHECK (length(venue) <= 60),
  format INTEGER NOT NULL CHECK (format BETWEEN 3 AND 11),
  formationId TEXT NOT NULL,
  halves INTEGER NOT NULL CHECK (halves BETWEEN 1 AND 4),
  halfLength INTEGER NOT NULL CHECK (halfLength BETWEEN 1 AND 60),
  competition TEXT NOT NULL CHECK (competition IN ('league', 'cup', 'friendly', 'tournament')),
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'planned', 'live', 'completed', 'manual')),
  ourScore INTEGER CHECK (ourScore >= 0),
  theirScore INTEGER CHECK (theirScore >= 0),
  playedHalfMinutes TEXT CHECK (playedHalfMinutes IS NULL OR json_valid(playedHalfMinutes)),
  CONSTRAINT playedFixtureHasResult CHECK (
    (status IN ('completed', 'manual')) = (ourScore IS NOT NULL AND theirScore IS NOT NULL AND playedHalfMinutes IS NOT NULL)
  )
) STRICT;
CREATE INDEX fixturesByTeam ON fixtures (teamId, kickOff);
CREATE INDEX fixturesBySeason ON fixtures (seasonId);
CREATE INDEX fixturesByTournamentDay ON fixtures (tournamentDayId);
CREATE UNIQUE INDEX singleLiveFixture ON fixtures (status) WHERE status = 'live';

CREATE TABLE availability (
  fixtureId TEXT NOT NULL REFERENCES fixtures (id) ON DELETE CASCADE,
  playerId TEXT NOT NULL REFERENCES players (id) ON DELETE CASCADE,
  present INTEGER NOT NULL CHECK (present IN (0, 1)),
  arrivedMinute INTEGER CHECK (arrivedMinute >= 0),
  PRIMARY KEY (fixtureId, playerId)
) STRICT, WITHOUT ROWID;
CREATE INDEX availabilityByPlayer ON availability (playerId);
`;
