import { UserError } from '@/types/errors';
import { LIMITS } from '@/types/limits';
import type { Player } from '@/types/player';

type NumberedPlayer = Pick<Player, 'name' | 'number'>;

/** Returns the message for a shirt number that one of `teammates` has already, otherwise null. */
export function describeNumberClash(number: number | null, teammates: readonly NumberedPlayer[]): string | null {
  const owner = teammates.find((teammate) => number !== null && teammate.number === number);
  return owner ? `${owner.name} already has number ${number}.` : null;
}

function getComparableName(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ').replace(/’/g, "'").toLowerCase();
}

/** Two children can share a name, so a repeated name is pointed out but never refused. */
export function isNameRepeated(name: string, teammates: readonly Pick<Player, 'name'>[]): boolean {
  const comparableName = getComparableName(name);
  return comparableName !== '' && teammates.some((teammate) => getComparableName(teammate.name) === comparableName);
}

export function assertSquadSize(activePlayerCount: number): void {
  if (activePlayerCount > LIMITS.activePlayerCount) {
    throw new UserError(
      `A team can have up to ${LIMITS.activePlayerCount} players, and this would make ${activePlayerCount}.`,
    );
  }
}

/** Throws a `UserError` unless `newcomers` can join the active `teammates`. */
export function assertCanJoin(newcomers: readonly NumberedPlayer[], teammates: readonly NumberedPlayer[]): void {
  assertSquadSize(teammates.length + newcomers.length);
  newcomers.forEach((player, index) => {
    const clashMessage = describeNumberClash(player.number, [...teammates, ...newcomers.slice(0, index)]);
    if (clashMessage) throw new UserError(clashMessage, 'number');
  });
}
