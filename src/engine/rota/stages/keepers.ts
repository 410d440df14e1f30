import { minBy, sortBy } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { containsMinute } from '../availability';
import { findAssignment, findKeeperId } from '../changes';
import type { Random } from '../random';
import { listEligibleKeepers, resolveKeepers } from '../settings';
import { getKeeperMinutes } from '../summary';
import type { RotaInput, RotaPlayer } from '../types';
import { getLatestLineup, getScheduledMinutes, type Segment } from './segments';

/** The keeper's player index per segment; `NO_KEEPER` where the segment has no keeper slot. */
export type Keepers = readonly number[];
export const NO_KEEPER = -1;

interface KeeperContext {
  readonly input: RotaInput;
  readonly segments: readonly Segment[];
  /** Every player index, the one most due a turn in goal first. */
  readonly queue: readonly number[];
  /** Who is in goal when a re-plan is made. */
  readonly currentKeeper: number;
}

function getElapsedKeeperMinutes(input: RotaInput, player: RotaPlayer): number {
  return getKeeperMinutes(input.replan?.elapsedSegments ?? [], player.id);
}

/** Returns the values that order the turns in goal, most significant first. The lowest goes first. */
export function getKeeperPriority(input: RotaInput, player: RotaPlayer): number[] {
  return [
    Number(player.notInGoal ?? false),
    getElapsedKeeperMinutes(input, player),
    player.day?.keeperMinutes ?? 0,
    player.season?.keeperMinutes ?? 0,
  ];
}

function buildQueue(input: RotaInput, random: Random): number[] {
  const entries = input.players.map((player, index) => ({
    index,
    keys: [...getKeeperPriority(input, player), random()],
  }));
  const criteria = entries[0].keys.map((_, keyIndex) => (entry: { keys: number[] }) => entry.keys[keyIndex]);
  return sortBy(entries, criteria).map((entry) => entry.index);
}

/** Returns the id of the keeper whom the settings name for `minute`; undefined in everyone mode. */
export function createNamedKeeperLookup(input: RotaInput): (minute: number) => string | undefined {
  const { keeperIds } = resolveKeepers(input.settings, input.players);
  const midpoint = getMatchMinutes(input) / 2;
  const handoverMinute = minBy(getScheduledMinutes(input), (minute) => Math.abs(minute - midpoint)) ?? Infinity;
  return (minute) => (minute < handoverMinute ? keeperIds[0] : keeperIds.at(-1));
}

/** Picks who covers for an unavailable keeper: a GK-listed player, else a substitute so that nobody has to move. */
function chooseStandIn({ input, queue }: KeeperContext, segment: Segment): number {
  const candidates = queue
    .filter((index) => segment.isAvailable[index])
    .map((index) => ({ index, player: input.players[index] }));
  const [standIn] = sortBy(candidates, [
    ({ player }) => Number(player.notInGoal ?? false),
    ({ player }) => Number(!input.settings.keeperIds.includes(player.id)),
    ({ player }) => Number(!player.positions.includes('GK')),
    ({ player }) => Number(findAssignment(input.replan?.lineup ?? [], player.id) !== undefined),
  ]);
  return standIn.index;
}

/** A player marked not in goal, whom the coach did not put there, only keeps goal while nobody else can. */
function canStayInGoal({ input, currentKeeper }: KeeperContext, segment: Segment, keeper: number): boolean {
  if (keeper === NO_KEEPER || !segment.isAvailable[keeper]) return false;
  if (keeper === currentKeeper || !input.players[keeper].notInGoal) return true;
  return input.players.every((player, index) => player.notInGoal || !segment.isAvailable[index]);
}

/** True when `player` left the goal although available ever since, which only the coach's own swap does. */
function wasReplacedByCoach(input: RotaInput, player: RotaPlayer): boolean {
  const { replan } = input;
  if (!replan || findKeeperId(getLatestLineup(input)) === player.id) return false;
  const window = player.availability?.find((candidate) => containsMinute(candidate, replan.fromMinute));
  if (player.availability && !window) return false;
  const segmentsSinceArrival = replan.elapsedSegments.filter(({ endMinute }) => endMinute > (window?.startMinute ?? 0));
  return getKeeperMinutes(segmentsSinceArrival, player.id) > 0;
}

function planNamedKeepers(context: KeeperContext): Keepers {
  const { input, segments } = context;
  const getNamedKeeperId = createNamedKeeperLookup(input);
  const currentNamedId = getNamedKeeperId(segments[0].startMinute);
  let keeper = context.currentKeeper;
  return segments.map((segment) => {
    if (segment.slots.length === 0) return NO_KEEPER;
    const namedId = getNamedKeeperId(segment.startMinute);
    const named = input.players.findIndex((player) => player.id === namedId);
    const canStay = canStayInGoal(context, segment, keeper);
    const isNamedDue =
      named !== NO_KEEPER &&
      segment.isAvailable[named] &&
      !(namedId === currentNamedId && wasReplacedByCoach(input, input.players[named]));
    if (canStay && segment.isContinuation) return keeper;
    if (isNamedDue) keeper = named;
    else if (!canStay) keeper = chooseStandIn(context, segment);
    return keeper;
  });
}

/** Counts the scheduled changes that the current keeper has stayed in goal through, plus the interval now running. */
function countCurrentTurnLength({ input, segments, currentKeeper }: KeeperContext): number {
  if (currentKeeper === NO_KEEPER) return 0;
  const keeperMinutes = getElapsedKeeperMinutes(input, input.players[currentKeeper]);
  const now = segments[0].startMinute;
  const passedMinutes = getScheduledMinutes(input).filter((minute) => minute > now - keeperMinutes && minute <= now);
  return passedMinutes.length + Number(segments[0].isContinuation);
}

/** Gives each player one unbroken turn. Turns are counted in scheduled intervals, and the longer ones come first. */
function planTurns(context: KeeperContext): Keepers {
  const { input, segments, queue } = context;
  let keeper = context.currentKeeper;
  let turnLength = countCurrentTurnLength(context);
  let remainingLength = segments.filter((segment) => !segment.isContinuation).length;
  const eligiblePlayers = listEligibleKeepers(input.players);
  let waiting = queue.filter((index) => {
    const player = input.players[index];
    return index !== keeper && eligiblePlayers.includes(player) && getElapsedKeeperMinutes(input, player) === 0;
  });
  return segments.map((segment, segmentIndex) => {
    if (segment.slots.length === 0) return NO_KEEPER;
    waiting = waiting.filter((index) => segments.slice(segmentIndex).some((later) => later.isAvailable[index]));
    const next = waiting.find((index) => segment.isAvailable[index]);
    const canStay = canStayInGoal(context, segment, keeper);
    const isTurnOver = !segment.isContinuation && turnLength * waiting.length >= remainingLength;
    if (!canStay || (isTurnOver && next !== undefined)) {
      keeper = next ?? chooseStandIn(context, segment);
      waiting = waiting.filter((index) => index !== keeper);
      turnLength = Number(segment.isContinuation);
    }
    if (!segment.isContinuation) {
      turnLength++;
      remainingLength--;
    }
    return keeper;
  });
}

/** A first plan's turns in goal may be reordered by the search. In a re-plan they depend on the turns already taken. */
export function areKeepersFixed(input: RotaInput): boolean {
  return input.settings.keeperMode !== 'everyone' || input.replan !== undefined;
}

/** Stage 2: fills the goal first, so that a later keeper's minutes count from the start. */
export function planKeepers(input: RotaInput, segments: readonly Segment[], random: Random): Keepers {
  if (!input.slots.includes('GK')) return segments.map(() => NO_KEEPER);
  const currentKeeperId = findKeeperId(getLatestLineup(input));
  const currentKeeper = input.players.findIndex((player) => player.id === currentKeeperId);
  const context = { input, segments, queue: buildQueue(input, random), currentKeeper };
  return input.settings.keeperMode === 'everyone' ? planTurns(context) : planNamedKeepers(context);
}
