import { getFormation } from '@/engine/formations';
import { generateRota } from '@/engine/rota/generateRota';
import { summariseRota } from '@/engine/rota/summary';
import type { RotaOptions } from '@/engine/rota/types';
import type { SharedPlan } from '@/engine/share/planWording';
import type { Fixture } from '@/types/fixture';
import type { Player } from '@/types/player';
import { buildFixture, buildRotaSettings } from './entities';

export function buildSharedPlan(
  players: Player[],
  fixtureOverrides: Partial<Fixture> = {},
  settings: Partial<RotaOptions> = {},
): SharedPlan {
  const fixture = buildFixture(fixtureOverrides);
  const slots = getFormation(fixture.formationId).slots.map((slot) => slot.position);
  const input = { ...fixture, slots, players, settings: buildRotaSettings(settings), seed: 1 };
  const { segments } = generateRota(input);
  return { teamName: 'Riverside U10', fixture, players, segments, summary: summariseRota(input, segments) };
}
