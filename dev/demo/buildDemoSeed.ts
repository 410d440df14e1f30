import { mergeWith } from 'es-toolkit';
import moment from 'moment';
import { draftSeason } from '@/engine/seasons/seasons';
import type { Fixture, TournamentDay } from '@/types/fixture';
import type { Player } from '@/types/player';
import type { Season } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';
import {
  buildAvailability,
  buildFixture,
  buildPlayedFixture,
  buildPlayer,
  buildTeam,
} from '../../test/builders/entities';
import type { SeedData } from '../../test/builders/seed';
import { buildDemoMatch } from './buildDemoMatch';
import type { DemoMatch, DemoTeam } from './types';

const SATURDAY = 6;
const TOURNAMENT_HALF_LENGTH = 10;

interface TeamContext {
  demoTeam: DemoTeam;
  season: Season;
  players: readonly Player[];
  now: number;
}

function mergeSeeds(seeds: readonly SeedData[]): SeedData {
  return seeds.reduce((merged, seed) => mergeWith(merged, seed, (rows = [], newRows) => [...rows, ...newRows]), {});
}

/** Week 0 is the first Saturday after today. */
function getMatchDate({ weekOffset }: DemoMatch, now: number): string {
  return formatIsoDate(moment(now).add(1, 'day').day(SATURDAY).add(weekOffset, 'weeks'));
}

/** Stretches the current season over every match, so that the demo is equally full in August. */
function buildDemoSeason({ team, matches }: DemoTeam, now: number): Season {
  const { name, startDate, endDate } = draftSeason([], formatIsoDate(now));
  const dates = [startDate, endDate, ...matches.map((match) => getMatchDate(match, now))].sort();
  return { id: `${team.id}-season`, teamId: team.id, name, startDate: dates[0], endDate: dates[dates.length - 1] };
}

function buildTournamentDays({ demoTeam, season, now }: TeamContext): TournamentDay[] {
  const { team, matches, tournamentName: name } = demoTeam;
  const game = matches.find((match) => match.competition === 'tournament');
  if (!game || !name) return [];
  return [{ id: `${team.id}-day`, teamId: team.id, seasonId: season.id, date: getMatchDate(game, now), name }];
}

function buildDemoFixture({ demoTeam, season, now }: TeamContext, match: DemoMatch, index: number): Fixture {
  const { team, halfLength } = demoTeam;
  const { opponent, venue, competition, score, time = '10:30' } = match;
  const isTournamentGame = competition === 'tournament';
  const details = {
    id: `${team.id}-fixture-${index}`,
    teamId: team.id,
    seasonId: season.id,
    tournamentDayId: isTournamentGame ? `${team.id}-day` : null,
    opponent,
    venue,
    competition,
    kickOff: `${getMatchDate(match, now)}T${time}`,
    format: team.defaultFormat,
    halfLength: isTournamentGame ? TOURNAMENT_HALF_LENGTH : halfLength,
    ...match.setup,
  };
  if (score) return buildPlayedFixture({ ...details, ourScore: score[0], theirScore: score[1] });
  return buildFixture({ ...details, status: match.isPlanned ? 'planned' : 'scheduled' });
}

function buildMatchSeed(context: TeamContext, match: DemoMatch, index: number): SeedData {
  const { demoTeam, now } = context;
  const fixture = buildDemoFixture(context, match, index);
  const squad = context.players.map((player) => ({
    ...player,
    present: !match.absentNames?.includes(player.name),
    arrivedMinute: null,
  }));
  const players = squad.filter((player) => player.present);
  const plannedAt = moment.min(moment(now), moment(fixture.kickOff)).toISOString();
  return {
    fixtures: [fixture],
    availability: squad.map(({ id, present }) => buildAvailability({ fixtureId: fixture.id, playerId: id, present })),
    ...(fixture.status !== 'scheduled' && buildDemoMatch({ demoTeam, fixture, players, seed: index + 1 }, plannedAt)),
  };
}

function buildTeamSeed(demoTeam: DemoTeam, now: number): SeedData {
  const teamId = demoTeam.team.id;
  const season = buildDemoSeason(demoTeam, now);
  const players = demoTeam.players.map(([number, name, positions, ability], index) =>
    buildPlayer({ id: `${teamId}-player-${index}`, teamId, number, name, positions, ability }),
  );
  const context = { demoTeam, season, players, now };
  return mergeSeeds([
    { teams: [buildTeam(demoTeam.team)], seasons: [season], players, tournamentDays: buildTournamentDays(context) },
    ...demoTeam.matches.map((match, index) => buildMatchSeed(context, match, index)),
  ]);
}

/** Returns the rows of `demoTeams`, dated relative to `now`. */
export function buildDemoSeed(demoTeams: readonly DemoTeam[], now: number): SeedData {
  return mergeSeeds(demoTeams.map((demoTeam) => buildTeamSeed(demoTeam, now)));
}
