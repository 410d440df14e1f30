import { differenceWith, isEqual } from 'es-toolkit';
import { selectFixture, selectFixtureOrNull } from '@/database/queries/fixtures';
import { upsertRota } from '@/database/queries/rotas';
import { upsertRotaSegments } from '@/database/queries/rotaSegments';
import type { SqlConnection } from '@/database/SqlConnection';
import { swapInLineup } from '@/engine/rota/changes';
import { findRuleViolations, type RuleViolation } from '@/engine/rota/findRuleViolations';
import { generateRota } from '@/engine/rota/generateRota';
import { UserError } from '@/types/errors';
import type { Rota, RotaSegment } from '@/types/rota';
import type { StoreDefinition } from '../core/StoreContext';
import { loadRotaInput, type RotaInputOverrides } from './loadRotaInput';
import { loadRotaPlan, type RotaPlan } from './loadRotaPlan';
import { assertRotaIsEditable, saveRota } from './saveRota';

export type PlanOverrides = Pick<RotaInputOverrides, 'settings' | 'seed'>;

export interface PlayerSwap {
  segmentIndex: number;
  playerIds: readonly [string, string];
}

/** The rows that a swap overwrites. */
interface RotaRows {
  rota: Rota;
  segment: RotaSegment;
}

export interface RotaState {
  plan: RotaPlan | null;
  /** The rows of `plan` as they were before each swap, oldest first. */
  undoStack: RotaRows[];
  /** Resolves to false if the fixture has been deleted. */
  loadPlan(fixtureId: string): Promise<boolean>;
  /** Generates the fixture's rota and replaces any earlier one, swaps included. */
  generatePlan(fixtureId: string, overrides?: PlanOverrides): Promise<void>;
  /** Saves the swap even if it breaks a rule, because the coach decides, and returns the rules that it newly breaks. */
  swapPlayers(swap: PlayerSwap): Promise<RuleViolation[]>;
  undoSwap(): Promise<void>;
}

async function saveRotaRows(connection: SqlConnection, { rota, segment }: RotaRows): Promise<void> {
  assertRotaIsEditable(await selectFixture(connection, rota.fixtureId));
  await upsertRota(connection, rota);
  await upsertRotaSegments(connection, [segment]);
}

function applyRotaRows(plan: RotaPlan, { rota, segment }: RotaRows): RotaPlan {
  return { ...plan, rota, segments: plan.segments.map((other) => (other.id === segment.id ? segment : other)) };
}

export const rotaStore: StoreDefinition<RotaState> = (store, { database, services }) => ({
  plan: null,
  undoStack: [],

  async loadPlan(fixtureId) {
    const plan = await database.read(async (connection) => {
      const fixture = await selectFixtureOrNull(connection, fixtureId);
      return fixture && loadRotaPlan(connection, fixture);
    });
    const previous = store.getState();
    // An unchanged plan keeps its identity, so that the preview neither redraws its grid nor repeats its diagnosis.
    if (!isEqual(plan, previous.plan)) {
      const undoStack = previous.undoStack.filter(({ segment }) => plan?.segments.some(({ id }) => id === segment.id));
      store.setState({ plan, undoStack });
    }
    return plan !== null;
  },

  async generatePlan(fixtureId, overrides) {
    await database.write(async (connection) => {
      const fixture = await selectFixture(connection, fixtureId);
      const input = await loadRotaInput(connection, fixture, overrides);
      const { segments } = generateRota(input);
      await saveRota(connection, fixture, { input, segments, now: services.clock.getNow() });
    });
    await store.getState().loadPlan(fixtureId);
  },

  async swapPlayers({ segmentIndex, playerIds }) {
    const { plan, undoStack } = store.getState();
    if (plan?.status !== 'ready' || !plan.rota) throw new UserError('This rota can’t be changed any more.');
    const before = { rota: plan.rota, segment: plan.segments[segmentIndex] };
    const rota = { ...before.rota, editedByHand: true };
    const segment = { ...before.segment, assignments: swapInLineup(before.segment.assignments, playerIds) };
    await database.write((connection) => saveRotaRows(connection, { rota, segment }));
    const nextPlan = applyRotaRows(plan, { rota, segment });
    store.setState({ plan: nextPlan, undoStack: [...undoStack, before] });
    return differenceWith(
      findRuleViolations(plan.input, nextPlan.segments),
      findRuleViolations(plan.input, plan.segments),
      isEqual,
    );
  },

  async undoSwap() {
    const { plan, undoStack } = store.getState();
    const before = undoStack.at(-1);
    if (!plan || !before) return;
    await database.write((connection) => saveRotaRows(connection, before));
    store.setState({ plan: applyRotaRows(plan, before), undoStack: undoStack.slice(0, -1) });
  },
});
