import { median, sortBy } from 'es-toolkit';
import type { LedgerTotals } from '@/types/ledger';
import type { Player } from '@/types/player';
import { KEEPER_CREDIT_WEIGHTS, type KeeperCredit } from '@/types/team';

/** A player is flagged when their share is more than this far below the median. */
export const FLAG_THRESHOLD = 0.1;

/** Absorbs floating-point error: 0.8 - 0.7 exceeds 0.1. */
const SHARE_TOLERANCE = 1e-9;

export interface LedgerInput {
  readonly players: readonly Player[];
  readonly totals: readonly LedgerTotals[];
  readonly keeperCredit: KeeperCredit;
}

/** An entry has every field that the rota engine takes as a player's `season`. */
export interface LedgerEntry extends LedgerTotals {
  readonly player: Player;
  /** Credited minutes divided by possible minutes, 0 to 1. */
  readonly share: number;
  /** Whole minutes behind the median share; negative for a player who is ahead. */
  readonly deficitMinutes: number;
  readonly isFlagged: boolean;
  /** Starts divided by matches attended, 0 to 1. */
  readonly startShare: number;
}

export interface Ledger {
  /** Of the players who are not archived; 0 when there are none. */
  readonly medianShare: number;
  /** One for each player with possible minutes, lowest share first. An archived player is never flagged. */
  readonly entries: readonly LedgerEntry[];
}

function getMedian(values: readonly number[], fallback: number): number {
  return values.length === 0 ? fallback : median(values);
}

/**
 * Returns a function that gives a player's minutes as they count towards a fair share. A minute in goal has the weight
 * that it has in a rota. A keeper who never sat on the bench could not have been given more, so such matches count for
 * at least the share that the team gets in its other matches.
 */
function createCreditFunction(activeTotals: readonly LedgerTotals[], keeperCredit: KeeperCredit) {
  const discount = 1 - KEEPER_CREDIT_WEIGHTS[keeperCredit];
  const getUnbenchedCredit = (totals: LedgerTotals) =>
    totals.unbenchedMinutes - totals.unbenchedKeeperMinutes * discount;
  const getOtherCredit = (totals: LedgerTotals) =>
    totals.minutes - totals.keeperMinutes * discount - getUnbenchedCredit(totals);
  const otherShares = activeTotals
    .filter((totals) => totals.possibleMinutes > totals.unbenchedMinutes)
    .map((totals) => getOtherCredit(totals) / (totals.possibleMinutes - totals.unbenchedMinutes));
  const typicalShare = getMedian(otherShares, 1);
  return (totals: LedgerTotals) =>
    getOtherCredit(totals) + Math.max(getUnbenchedCredit(totals), totals.unbenchedMinutes * typicalShare);
}

export function buildLedger({ players, totals, keeperCredit }: LedgerInput): Ledger {
  const rows = players.flatMap((player) => {
    const playerTotals = totals.find(({ playerId }) => playerId === player.id);
    return playerTotals && playerTotals.possibleMinutes > 0 ? [{ ...playerTotals, player }] : [];
  });
  const activeRows = rows.filter((row) => !row.player.archived);
  const getCredit = createCreditFunction(activeRows, keeperCredit);
  const getShare = (row: LedgerTotals) => getCredit(row) / row.possibleMinutes;
  const medianShare = getMedian(activeRows.map(getShare), 0);
  const entries = rows.map((row) => ({
    ...row,
    share: getShare(row),
    // Adding 0 turns the -0 of a small lead into 0.
    deficitMinutes: Math.round(medianShare * row.possibleMinutes - getCredit(row)) + 0,
    isFlagged: !row.player.archived && medianShare - getShare(row) > FLAG_THRESHOLD + SHARE_TOLERANCE,
    startShare: row.startCount / row.matchCount,
  }));
  return { medianShare, entries: sortBy(entries, ['share']) };
}

/** Returns undefined for a player with no possible minutes this season. */
export function findLedgerEntry(ledger: Ledger, playerId: string): LedgerEntry | undefined {
  return ledger.entries.find((entry) => entry.playerId === playerId);
}

/** Counts the players who are not archived, and those of them who are not flagged. */
export function countOnTrack(ledger: Ledger): { onTrackCount: number; playerCount: number } {
  const activeEntries = ledger.entries.filter((entry) => !entry.player.archived);
  return { onTrackCount: activeEntries.filter((entry) => !entry.isFlagged).length, playerCount: activeEntries.length };
}
