import { act, screen, within } from '@testing-library/react-native';
import type { SeedData } from '../../../builders';
import { buildPlannedMatch, type PlannedMatchOptions } from '../../../builders/plannedMatch';
import { createFakeServices, type FakeServices } from '../../../fakes';
import { renderApp, type RenderedApp } from '../../../renderApp';

/** Longer than the match monitor's tick interval. */
const TICK_WAIT_MS = 250;

export interface LiveApp extends RenderedApp {
  pressButton(name: string | RegExp): Promise<void>;
  /** Presses a button of the open sheet. */
  pickInSheet(name: string | RegExp): Promise<void>;
  advanceClock(minuteCount: number, secondCount?: number): Promise<void>;
}

/** Returns a planned match that is today, so that the next-match card offers Start match. */
export function buildTodaysMatch(options: PlannedMatchOptions = {}): SeedData {
  return buildPlannedMatch({ ...options, fixture: { kickOff: '2027-01-11T10:30', ...options.fixture } });
}

/** Opens the live screen before kick-off. */
export async function openLiveScreen(seed = buildTodaysMatch(), services = createFakeServices()): Promise<LiveApp> {
  const app = await renderApp(seed, services);
  const liveApp: LiveApp = {
    ...app,
    pressButton: async (name) => app.user.press((await screen.findAllByRole('button', { name }))[0]),
    pickInSheet: async (name) => app.user.press(await within(await findSheet()).findByRole('button', { name })),
    advanceClock: (minuteCount, secondCount = 0) =>
      act(async () => {
        services.clock.advanceSeconds(minuteCount * 60 + secondCount);
        await new Promise((resolve) => setTimeout(resolve, TICK_WAIT_MS));
      }),
  };
  await liveApp.pressButton('Start match');
  await screen.findByRole('button', { name: 'Kick off' });
  return liveApp;
}

async function findSheet() {
  await screen.findByRole('button', { name: 'Close' });
  const sheet = screen.container.queryAll((element) => element.props.role === 'dialog').at(-1);
  if (!sheet) throw new Error('Expected an open sheet with the role dialog');
  return sheet;
}

export async function kickOff(seed?: SeedData, services?: FakeServices): Promise<LiveApp> {
  const app = await openLiveScreen(seed, services);
  await app.pressButton('Kick off');
  await screen.findByRole('button', { name: 'Pause' });
  return app;
}
