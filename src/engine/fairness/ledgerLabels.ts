import type { KeeperCredit } from '@/types/team';
import { FLAG_THRESHOLD } from './ledger';

const KEEPER_CREDIT_NOTES: Record<KeeperCredit, string> = {
  full: 'Time in goal counts in full.',
  half: 'Time in goal counts as half, but a keeper who plays a whole match never falls behind for it.',
  none: 'Time in goal doesn’t count, but a keeper who plays a whole match never falls behind for it.',
};

export function formatShare(share: number): string {
  return `${Math.round(share * 100)}%`;
}

export function formatDeficit(deficitMinutes: number): string {
  if (deficitMinutes === 0) return 'level';
  return `${Math.abs(deficitMinutes)} min ${deficitMinutes > 0 ? 'behind' : 'ahead'}`;
}

/** Explains the figures in words that a coach can repeat to a parent. */
export function describeLedgerRules(keeperCredit: KeeperCredit): string {
  return [
    'A child’s share is their minutes out of the minutes they were there for, so a missed match, a late arrival or an injury doesn’t count against them.',
    `Anyone more than ${FLAG_THRESHOLD * 100} points below the team’s median, its middle share, is flagged.`,
    KEEPER_CREDIT_NOTES[keeperCredit],
  ].join(' ');
}
