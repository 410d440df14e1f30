import type { Position } from '@/types/player';
import { formatList } from '@/utils/labels';
import type { Finding } from './diagnoseRota';
import type { FairnessLimit, LimitCause } from './findFairnessLimit';
import type { RuleViolation } from './findRuleViolations';
import type { GetPlayerName } from './types';

/** A note for the coach. `fixLabel` is the text of the one-tap button, where the finding has a fix. */
export interface FindingText {
  readonly title: string;
  readonly message: string;
  readonly fixLabel: string | null;
}

const MAX_LISTED_COUNT = 4;
const POSITION_PHRASES: Record<Position, string> = {
  GK: 'in goal',
  DEF: 'in defence',
  MID: 'in midfield',
  FWD: 'up front',
};

export const REGENERATE_LABEL = 'Plan it again';

const FIX_LABELS: Partial<Record<LimitCause['rule'], string>> = {
  keepPositions: 'Let players cover other positions',
  abilityBalance: 'Turn off ability balance',
  sharedKeepers: 'Give everyone a turn in goal',
  schedule: 'Change every 5 minutes',
  handEdits: REGENERATE_LABEL,
  changedInput: REGENERATE_LABEL,
  several: 'Use the fairest settings',
};

/** Returns the players as a sentence's subject, and a function that picks the verb form that agrees with it. */
function describePlayers(playerIds: readonly string[], getName: GetPlayerName) {
  return {
    names:
      playerIds.length > MAX_LISTED_COUNT
        ? `${playerIds.length} players`
        : formatList(playerIds.map((id) => getName(id))),
    agree: (singular: string, plural: string) => (playerIds.length === 1 ? singular : plural),
  };
}

function describeCatchUp(playerIds: readonly string[], getName: GetPlayerName): string {
  const { names, agree } = describePlayers(playerIds, getName);
  return `${names} ${agree('is', 'are')} behind on minutes this season, so ${agree('gets', 'they get')} extra time to catch up.`;
}

function describeCause(cause: LimitCause, getName: GetPlayerName): string {
  const { names, agree } = describePlayers('playerIds' in cause ? cause.playerIds : [], getName);
  switch (cause.rule) {
    case 'keepPositions': {
      const where = cause.positions.map((position) => POSITION_PHRASES[position]).join(' or ');
      const effect = cause.areAlwaysOn
        ? agree(`${names} never comes off`, 'they never come off')
        : agree(`${names} gets more minutes`, 'they get more minutes');
      return `Only ${names} ${agree('plays', 'play')} ${where}, so ${effect}.`;
    }
    case 'catchUp':
      return describeCatchUp(cause.playerIds, getName);
    case 'lateArrival':
      return `${names} ${agree('arrives', 'arrive')} late and ${agree('shares', 'share')} only the time that’s left.`;
    case 'sharedKeepers':
      return `${names} ${agree('spends', 'each spend')} longer in goal than an equal share of the match.`;
    case 'abilityBalance':
      return 'Ability balance keeps your strongest players on for longer than the others.';
    case 'keeperCredit':
      return 'Time in goal doesn’t count in full for this team, so keepers play more minutes in all.';
    case 'tournamentDay':
      return 'This game evens out the minutes from the day’s earlier games.';
    case 'schedule':
      return 'There are too few changes to share the minutes evenly.';
    case 'handEdits':
      return 'Your swaps have made the minutes less even.';
    case 'changedInput':
      return 'The squad or their minutes have changed since this was planned.';
    case 'several':
      return 'Together, these settings keep some players on for longer than others.';
  }
}

function describeLimit({ cause, fix }: FairnessLimit, getName: GetPlayerName): FindingText {
  const fixLabel = fix ? (FIX_LABELS[cause.rule] ?? null) : null;
  const canBeFairer = cause.rule === 'handEdits' || cause.rule === 'changedInput';
  const title = canBeFairer ? 'This rota could be fairer' : 'Constraints limit fairness';
  return { title, message: describeCause(cause, getName), fixLabel };
}

function createNote(title: string, message: string): FindingText {
  return { title, message, fixLabel: null };
}

export function describeFinding(finding: Finding, getName: GetPlayerName): FindingText {
  const { names, agree } = describePlayers('playerIds' in finding ? finding.playerIds : [], getName);
  switch (finding.kind) {
    case 'fairnessLimit':
      return describeLimit(finding, getName);
    case 'catchUp':
      return createNote('Catching up', describeCatchUp(finding.playerIds, getName));
    case 'missedCatchUp':
      return {
        title: 'Still behind',
        message: `${names} ${agree('is', 'are')} behind on minutes this season and ${agree('gets', 'get')} no extra time in this rota.`,
        fixLabel: REGENERATE_LABEL,
      };
    case 'tooLate':
      return createNote(
        'Too late to come on',
        `${names} ${agree('arrives', 'arrive')} after the last change. Add a later one in the rota settings.`,
      );
    case 'markedKeeper':
      return createNote(
        'Someone has to go in goal',
        `${names} ${agree('goes', 'go')} in goal, as everyone there is marked “not in goal”.`,
      );
    case 'unlistedSlot':
      return createNote(
        'Filling a gap',
        `Too few of the squad play ${POSITION_PHRASES[finding.position]}, so ${names} ${agree('fills', 'fill')} in there.`,
      );
    case 'outOfPosition':
      return createNote('Out of position', `${names} ${agree('plays', 'play')} out of position rather than miss out.`);
    case 'abilityFloor': {
      const when =
        finding.minutes.length > MAX_LISTED_COUNT
          ? 'for much of the match'
          : `at minute ${formatList(finding.minutes.map(String))}`;
      return createNote(
        'Ability balance gives way',
        `Keepers and positions come first, so fewer of your strongest players are on ${when}.`,
      );
    }
    case 'shortSide': {
      const count = finding.missingCount === 1 ? 'one player' : `${finding.missingCount} players`;
      const until = finding.completeMinute === null ? '' : ` until minute ${finding.completeMinute}`;
      return createNote('Playing short', `You’re ${count} short${until}, so the gap is left furthest forward.`);
    }
  }
}

export function describeUnderHalf(playerIds: readonly string[], getName: GetPlayerName): FindingText {
  const { names, agree } = describePlayers(playerIds, getName);
  return createNote(
    'Under half the match',
    `${names} ${agree('gets', 'get')} less than half of the time they’re here for. The FA recommends at least 50%.`,
  );
}

/** Words a broken rule, for the note after a swap by hand. */
export function describeViolation(violation: RuleViolation, getName: GetPlayerName): string {
  switch (violation.rule) {
    case 'segments':
      return 'This rota no longer matches the times of the changes.';
    case 'lineup':
      return `The wrong number of players is on at minute ${violation.minute}.`;
    case 'unavailable':
      return `${getName(violation.playerId)} isn’t available at minute ${violation.minute}.`;
    case 'notInGoal':
      return `${getName(violation.playerId)} is marked “not in goal” but goes in goal at minute ${violation.minute}.`;
    case 'namedKeeper':
      return `${getName(violation.playerId)} should be in goal at minute ${violation.minute}.`;
    case 'keeperTurns':
      return 'The turns in goal are no longer one each and of equal length.';
    case 'position':
      return `${getName(violation.playerId)} doesn’t usually play ${POSITION_PHRASES[violation.position]} but is there at minute ${violation.minute}.`;
    case 'abilityFloor':
      return `Too few of your strongest players are on at minute ${violation.minute}.`;
  }
}
