import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import { getFormation } from '@/engine/formations';
import { getChangeMinutes, splitAtMinutes } from '@/engine/rota/schedule';
import type { Fixture } from '@/types/fixture';
import type { RotaSegment } from '@/types/rota';
import { buildAvailability, buildFixture, buildRota, buildRotaSettings, buildSquad } from './entities';
import type { SeedData } from './seed';

export interface PlannedMatchOptions {
  /** The squad has one more player, who is unticked: Leo by default. */
  presentCount?: number;
  fixture?: Partial<Fixture>;
  /** The minute at which the last present player is expected. */
  arrivedMinute?: number;
  /** The minutes at which the plan keeps its lineup. */
  unchangedMinutes?: readonly number[];
}

/** Every 5 minutes the two who have waited longest take the next two outfield slots. The first player stays in slot 0. */
function buildSegments(
  fixture: Fixture,
  playerIds: readonly string[],
  unchangedMinutes: readonly number[],
): RotaSegment[] {
  const { slots } = getFormation(fixture.formationId);
  const lineup = playerIds.slice(0, slots.length);
  const bench = playerIds.slice(slots.length);
  let substitutionCount = 0;
  const changeMinutes = getChangeMinutes({ ...fixture, settings: buildRotaSettings() });
  return splitAtMinutes([0, ...changeMinutes, fixture.halves * fixture.halfLength]).map((range) => {
    const isChange = range.startMinute > 0 && !unchangedMinutes.includes(range.startMinute);
    for (const substituteId of bench.splice(0, isChange ? 2 : 0)) {
      const slotIndex = 1 + (substitutionCount++ % (slots.length - 1));
      bench.push(lineup[slotIndex]);
      lineup[slotIndex] = substituteId;
    }
    const assignments = lineup.map((playerId, slotIndex) => ({
      playerId,
      slotIndex,
      slotPosition: slots[slotIndex].position,
    }));
    return { ...range, assignments, id: `${fixture.id}-${range.startMinute}`, fixtureId: fixture.id, version: 1 };
  });
}

/**
 * Returns a match whose rota does not depend on the rota engine. By default it is 7v7 and 2 x 25 minutes, Amara is in
 * goal throughout, Isaac, Jude and Kai start on the bench, and the changes begin:
 *
 *      5′  Isaac for Ben, Jude for Chloe       20′  Esme for Isaac, Finn for Jude
 *     10′  Kai for Dev, Ben for Esme           25′  Hana for Kai, Isaac for Ben
 *     15′  Chloe for Finn, Dev for Hana        30′  Jude for Chloe, Kai for Dev
 */
export function buildPlannedMatch(options: PlannedMatchOptions = {}): SeedData {
  const { presentCount = 10, arrivedMinute = null, unchangedMinutes = [] } = options;
  const fixture = buildFixture({ status: 'planned', ...options.fixture });
  const fixtureId = fixture.id;
  const players = buildSquad(presentCount + 1);
  const fixturePlayers = players.map((player, index) => ({
    ...player,
    present: index < presentCount,
    arrivedMinute: index === presentCount - 1 ? arrivedMinute : null,
  }));
  const presentIds = players.slice(0, presentCount).map((player) => player.id);
  return {
    players,
    fixtures: [fixture],
    availability: fixturePlayers.map((player) =>
      buildAvailability({
        fixtureId,
        playerId: player.id,
        present: player.present,
        arrivedMinute: player.arrivedMinute,
      }),
    ),
    rotaSettings: [buildRotaSettings({ fixtureId, keeperMode: 'single', keeperIds: [presentIds[0]] })],
    rotas: [buildRota({ fixtureId, signature: getRotaSignature(fixture, fixturePlayers) })],
    rotaSegments: buildSegments(fixture, presentIds, unchangedMinutes),
  };
}
