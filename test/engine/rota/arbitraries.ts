import * as fc from 'fast-check';
import { FORMATIONS } from '@/engine/formations';
import { getArrivalAvailability } from '@/engine/rota/availability';
import { NAMED_KEEPER_COUNTS } from '@/engine/rota/settings';
import type { RotaInput } from '@/engine/rota/types';
import { POSITIONS } from '@/types/player';
import { KEEPER_MODES, POSITION_MODES } from '@/types/rota';

const oneIn = (count: number) => fc.noBias(fc.nat(count - 1)).map((value) => value === count - 1);

const playerArbitrary = fc.record({
  positions: fc.shuffledSubarray([...POSITIONS], { maxLength: 2 }),
  ability: fc.integer({ min: 1, max: 5 }),
  notInGoal: oneIn(8),
  season: fc.record({
    deficitMinutes: fc.integer({ min: -30, max: 30 }),
    isFlagged: oneIn(10),
    keeperMinutes: fc.constantFrom(0, 10, 25),
    startShare: fc.constantFrom(0, 0.5, 1),
  }),
});

const settingsArbitrary = fc.record({
  keeperMode: fc.constantFrom(...KEEPER_MODES),
  positionMode: fc.constantFrom(...POSITION_MODES),
  abilityBalance: fc.boolean(),
  strongStart: fc.boolean(),
  strongFinish: fc.boolean(),
  fewerChanges: oneIn(8),
  changeEvery: fc.integer({ min: 4, max: 12 }),
  customChanges: fc.constant(null),
});

/** First plans over every formation, from two players short to six substitutes, with everyone there from kick-off. */
export const inputArbitrary: fc.Arbitrary<RotaInput> = fc
  .record({
    formation: fc.noBias(fc.constantFrom(...FORMATIONS)),
    benchSize: fc.noBias(fc.integer({ min: -2, max: 6 })),
    profiles: fc.array(playerArbitrary, { minLength: 17, maxLength: 17 }),
    settings: settingsArbitrary,
    halves: fc.integer({ min: 1, max: 4 }),
    halfLength: fc.integer({ min: 6, max: 15 }),
    keeperCreditWeight: fc.constantFrom(1, 1, 0.5, 0),
    seed: fc.integer(),
  })
  .map(({ formation, benchSize, profiles, settings, ...match }) => {
    const players = profiles
      .slice(0, formation.format + benchSize)
      .map((profile, index) => ({ id: `p${index + 1}`, ...profile }));
    const keepers = players.filter((player) => !player.notInGoal).slice(0, NAMED_KEEPER_COUNTS[settings.keeperMode]);
    const slots = formation.slots.map((slot) => slot.position);
    return { ...match, slots, players, settings: { ...settings, keeperIds: keepers.map((player) => player.id) } };
  });

/** First plans in which up to three players, keepers included, arrive late. */
export const lateArrivalArbitrary: fc.Arbitrary<RotaInput> = fc
  .tuple(inputArbitrary, fc.array(fc.nat(30), { minLength: 1, maxLength: 3 }))
  .map(([input, arrivalMinutes]) => ({
    ...input,
    players: input.players.map((player, index) => ({
      ...player,
      availability: getArrivalAvailability(arrivalMinutes[index] ?? null, input.halves * input.halfLength),
    })),
  }));

const INCIDENTS = ['none', 'injury', 'redCard', 'sinBin', 'powerPlay'] as const;
export type Incident = (typeof INCIDENTS)[number];

export const incidentArbitrary = fc.record({
  incident: fc.constantFrom(...INCIDENTS),
  /** Taken modulo the match minutes and the lineup's length. */
  minute: fc.noBias(fc.nat(59)),
  slotIndex: fc.noBias(fc.nat(10)),
});
