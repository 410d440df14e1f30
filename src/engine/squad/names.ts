import type { Player } from '@/types/player';

type NamedPlayer = Pick<Player, 'id' | 'name' | 'number'>;

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

/** Takes whole code points, so that a name starting with an emoji is not cut inside a surrogate pair. */
export function getInitials(name: string, maxCount: number): string {
  return splitWords(name)
    .slice(0, maxCount)
    .map((word) => Array.from(word)[0].toUpperCase())
    .join('');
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
