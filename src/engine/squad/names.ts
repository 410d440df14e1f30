import type { Player } from '@/types/player';

export type NamedPlayer = Pick<Player, 'id' | 'name' | 'number'>;

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

/** Skips quotes and emoji. A name without a letter or digit gives its first code point. */
export function getInitials(name: string, maxCount: number): string {
  const initials = splitWords(name).flatMap((word) => /[\p{L}\d]/u.exec(word)?.[0] ?? []);
  return (initials.length > 0 ? initials : Array.from(name.trim()).slice(0, 1))
    .slice(0, maxCount)
    .join('')
    .toUpperCase();
}

/** Returns the names that could stand for `player`, shortest first. */
function listNameForms({ name, number }: NamedPlayer): string[] {
  const [firstName, ...otherNames] = splitWords(name);
  const withInitial = `${firstName} ${getInitials(otherNames.at(-1) ?? '', 1)}`.trim();
  return [firstName, withInitial, name, number === null ? name : `${firstName} ${number}`];
}

/** Maps each player id to the shortest name that tells them apart: "Sam", else "Sam T", else the full name, else "Sam 7". */
export function getShortNames(players: readonly NamedPlayer[]): Map<string, string> {
  const formsByPlayer = players.map(listNameForms);
  const playerCountsByForm = new Map<string, number>();
  for (const form of formsByPlayer.flatMap((forms) => [...new Set(forms)])) {
    playerCountsByForm.set(form, (playerCountsByForm.get(form) ?? 0) + 1);
  }
  return new Map(
    players.map((player, index) => [
      player.id,
      formsByPlayer[index].find((form) => playerCountsByForm.get(form) === 1) ?? player.name,
    ]),
  );
}
