import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getArrivalAvailability } from '@/engine/rota/availability';
import type { RotaPlayer } from '@/engine/rota/types';
import type { Fixture, FixturePlayer } from '@/types/fixture';

export function toRotaPlayer(player: FixturePlayer, fixture: Fixture): RotaPlayer {
  const { id, positions, ability, notInGoal, arrivedMinute } = player;
  return {
    id,
    positions,
    ability,
    notInGoal,
    availability: getArrivalAvailability(arrivedMinute, getMatchMinutes(fixture)),
  };
}
