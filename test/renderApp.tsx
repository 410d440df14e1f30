import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { Animated, AppState, View, type AppStateStatus } from 'react-native';
import { App } from '@/App';
import { seedDatabase, type SeedData } from './builders';
import { createFakeServices, type FakeServices } from './fakes';

configure({ asyncUtilTimeout: 10_000 });

type MeasureCallback = (...frame: [x: number, y: number, width: number, height: number]) => void;

// The dropdown lists nothing until it has measured its field.
View.prototype.measureInWindow = (callback: MeasureCallback) => callback(16, 200, 358, 48);

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

// A toast's spring would go on updating React from timers, outside act(), after the step that showed it.
beforeEach(() => {
  jest
    .spyOn(Animated, 'spring')
    .mockImplementation((value, { toValue }) =>
      Animated.timing(value, { toValue, duration: 0, useNativeDriver: false }),
    );
});

/** Moves the app to the background or the foreground. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

export interface RenderedApp {
  services: FakeServices;
  user: ReturnType<typeof userEvent.setup>;
  /** Kills the app and launches it on the same data. `whileClosed` runs in between, for instance to move the clock. */
  restartApp(whileClosed?: () => void): Promise<void>;
}

/** Launches the real app on fake services. Without `seed` the database is empty, as on a fresh install. */
export async function renderApp(seed?: SeedData, services = createFakeServices()): Promise<RenderedApp> {
  if (seed) await seedDatabase(services, seed);
  await render(<App services={services} />);
  return {
    services,
    user: userEvent.setup(),
    async restartApp(whileClosed) {
      await screen.unmount();
      whileClosed?.();
      await render(<App services={services} />);
    },
  };
}
