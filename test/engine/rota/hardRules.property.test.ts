import { sum, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { findAssignment, listChanges } from '@/engine/rota/changes';
import { findRuleViolations } from '@/engine/rota/findRuleViolations';
import { generateRota } from '@/engine/rota/generateRota';
import type { RotaInput } from '@/engine/rota/types';
import { incidentArbitrary, inputArbitrary, lateArrivalArbitrary, type Incident } from './arbitraries';
import { followPlan, listKeepers, listMinutes } from './builders';

const RUNS = { seed: 20270111, numRuns: 25 };
const SIN_BIN_MINUTES = 8;

function buildReplan(input: RotaInput, event: { incident: Incident; minute: number; slotIndex: number }) {
  const { incident } = event;
  const endMinute = input.halves * input.halfLength;
  const fromMinute = event.minute % endMinute;
  const replan = followPlan(generateRota(input).segments, fromMinute);
  const { playerId, slotIndex } = replan.lineup[event.slotIndex % replan.lineup.length];
  const returnMinute = incident === 'sinBin' ? Math.min(fromMinute + SIN_BIN_MINUTES, endMinute) : endMinute;
  const availability = [
    { startMinute: 0, endMinute: fromMinute },
    { startMinute: returnMinute, endMinute },
  ];
  const leaves = incident !== 'none' && incident !== 'powerPlay';
  const extraSlot = { slotIndex: input.slots.length, position: 'MID' as const, startMinute: fromMinute, endMinute };
  return {
    ...input,
    replan,
    players: input.players.map((player) => (leaves && player.id === playerId ? { ...player, availability } : player)),
    closedSlots:
      leaves && incident !== 'injury' ? [{ slotIndex, startMinute: fromMinute, endMinute: returnMinute }] : [],
    extraSlots: incident === 'powerPlay' ? [extraSlot] : [],
  };
}

const replanArbitrary = fc.tuple(inputArbitrary, incidentArbitrary).map(([input, event]) => buildReplan(input, event));

describe.each([
  ['a first plan', inputArbitrary],
  ['a plan with late arrivals', lateArrivalArbitrary],
  ['a re-plan', replanArbitrary],
])('%s', (_name, arbitrary) => {
  test('breaks no hard rule', async () => {
    const property = fc.property(arbitrary, (input) => {
      expect(findRuleViolations(input, generateRota(input).segments)).toEqual([]);
    });
    await fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns * 3 });
  });
});

test('fields min(S, P) players for the whole match', async () => {
  const property = fc.property(inputArbitrary, (input) => {
    const fieldedCount = Math.min(input.slots.length, input.players.length);
    const minutes = listMinutes(generateRota(input).segments, input.players.length);
    expect(sum(minutes)).toBe(fieldedCount * input.halves * input.halfLength);
  });
  await fc.assert(property, RUNS);
});

test('plans one segment per half when there is no bench', async () => {
  const withoutBench = inputArbitrary.filter((input) => input.players.length <= input.slots.length);
  const property = fc.property(withoutBench, (input) => {
    expect(generateRota(input).segments).toHaveLength(input.halves);
  });
  await fc.assert(property, RUNS);
});

test('puts nobody in goal in a formation without a keeper', async () => {
  const withoutKeeper = inputArbitrary.filter((input) => !input.slots.includes('GK'));
  const property = fc.property(withoutKeeper, (input) => {
    expect(uniq(listKeepers(generateRota(input).segments))).toEqual([null]);
  });
  await fc.assert(property, RUNS);
});

test('gives the same rota for the same input and seed', async () => {
  const property = fc.property(inputArbitrary, (input) => {
    expect(generateRota(input)).toEqual(generateRota(input));
  });
  await fc.assert(property, RUNS);
});

test('a re-plan returns the elapsed segments untouched', async () => {
  const property = fc.property(replanArbitrary, (input) => {
    const { elapsedSegments } = input.replan;
    expect(generateRota(input).segments.slice(0, elapsedSegments.length)).toEqual(elapsedSegments);
  });
  await fc.assert(property, RUNS);
});

test('a re-plan takes no available player off before the next change', async () => {
  const property = fc.property(replanArbitrary, (input) => {
    const { lineup, elapsedSegments } = input.replan;
    const { assignments } = generateRota(input).segments[elapsedSegments.length];
    const unaffected = input.players.filter((player) => !player.availability && findAssignment(lineup, player.id));
    expect(unaffected.filter((player) => !findAssignment(assignments, player.id))).toEqual([]);
  });
  await fc.assert(property, RUNS);
});

test('a late arrival never causes a substitution between changes', async () => {
  const property = fc.property(lateArrivalArbitrary, (input) => {
    const isScheduled = (minute: number) =>
      minute % input.halfLength === 0 || minute % (input.settings.changeEvery ?? 1) === 0;
    const unscheduled = listChanges(generateRota(input).segments).filter((change) => !isScheduled(change.minute));
    expect(unscheduled.flatMap((change) => change.substitutions.flatMap((entry) => entry.offPlayerId ?? []))).toEqual(
      [],
    );
  });
  await fc.assert(property, RUNS);
});
