import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createAlertScheduler } from '@/services/expo/alertScheduler';
import { ALERT_VIBRATION_PATTERN } from '@/services/expo/haptics';
import type { ScheduledAlert } from '@/services/types';
import { createFakeClock } from '../fakes/clock';

// The automatic mock keeps the library's real exports and enums, but has to load it first, without a native side.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  requireNativeModule: () => ({ addListener: jest.fn(), getRegistrationInfoAsync: async () => null }),
}));
jest.mock('expo-notifications');

const library = jest.mocked(Notifications);
const { PermissionStatus } = Notifications;
const clock = createFakeClock();
const isAndroid = Platform.OS === 'android';

function buildAlert(overrides: Partial<ScheduledAlert> = {}): ScheduledAlert {
  return {
    id: 'change-5',
    fireAt: clock.getNow() + 300_000,
    title: 'Change at 5′',
    body: 'On: Dev. Off: Ben.',
    hasSound: true,
    hasVibration: true,
    fixtureId: 'fixture-1',
    ...overrides,
  };
}

/** Returns what the library reports for a notification that was scheduled with `data`. */
function buildNotification(data: object | undefined): Notifications.Notification {
  const content = {
    title: null,
    subtitle: null,
    body: null,
    categoryIdentifier: null,
    sound: null,
    image: null,
    threadIdentifier: null,
  };
  return { date: 0, request: { identifier: 'change-5', trigger: null, content: { ...content, data: { ...data } } } };
}

function buildTap(alert: ScheduledAlert): Notifications.NotificationResponse {
  return { actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER, notification: buildNotification(alert) };
}

async function scheduleAlert(alert: ScheduledAlert): Promise<Notifications.NotificationRequestInput> {
  await createAlertScheduler(clock).scheduleAlert(alert);
  const [request] = library.scheduleNotificationAsync.mock.lastCall ?? [];
  if (!request) throw new Error(`scheduleNotificationAsync was not called for alert ${alert.id}`);
  return request;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  library.getLastNotificationResponse.mockReturnValue(null);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

describe('scheduling', () => {
  test('uses an alarm-clock trigger at the alert’s time', async () => {
    const { trigger } = await scheduleAlert(buildAlert());

    expect(trigger).toMatchObject({ type: 'date', date: clock.getNow() + 300_000, delivery: 'alarmClock' });
  });

  test('sends the text as a time-sensitive notification under the alert’s id', async () => {
    expect(await scheduleAlert(buildAlert())).toMatchObject({
      identifier: 'change-5',
      content: { title: 'Change at 5′', body: 'On: Dev. Off: Ben.', interruptionLevel: 'timeSensitive' },
    });
  });

  test('rounds up to a whole second, so that iOS never fires early', async () => {
    const { trigger } = await scheduleAlert(buildAlert({ fireAt: clock.getNow() + 5_001 }));

    expect(trigger).toMatchObject({ date: clock.getNow() + 6_000 });
  });

  test('moves an alert that has just become due into the future', async () => {
    const { trigger } = await scheduleAlert(buildAlert({ fireAt: clock.getNow() - 20 }));

    expect(trigger).toMatchObject({ date: clock.getNow() + 1_000 });
  });

  test.each([
    { hasSound: true, hasVibration: true, channelId: 'match-sound-vibration', sound: true },
    { hasSound: true, hasVibration: false, channelId: 'match-sound', sound: true },
    { hasSound: false, hasVibration: true, channelId: 'match-vibration', sound: isAndroid ? false : 'silence.wav' },
    { hasSound: false, hasVibration: false, channelId: 'match-silent', sound: false },
  ])('sound $hasSound and vibration $hasVibration use $channelId', async ({ channelId, sound, ...style }) => {
    expect(await scheduleAlert(buildAlert(style))).toMatchObject({ trigger: { channelId }, content: { sound } });
  });

  test('creates a high-importance channel with a long vibration, on Android only', async () => {
    await scheduleAlert(buildAlert({ hasSound: false }));

    const channel = expect.objectContaining({
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern: ALERT_VIBRATION_PATTERN,
      sound: null,
    });
    expect(library.setNotificationChannelAsync.mock.calls).toEqual(isAndroid ? [['match-vibration', channel]] : []);
  });

  test.each(['fixture-1', null])('lists only its own pending alert, with fixtureId %s', async (fixtureId) => {
    const { content } = await scheduleAlert(buildAlert({ fixtureId }));
    const requests = [content.data, {}].map((data) => buildNotification(data).request);
    library.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

    expect(await createAlertScheduler(clock).listPendingAlerts()).toEqual([buildAlert({ fixtureId })]);
  });

  test('cancels by id', async () => {
    await createAlertScheduler(clock).cancelAlert('change-5');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('change-5');
  });
});

describe('permissions', () => {
  const deniedPermission = {
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: true,
    expires: 'never',
  } as const;

  test.each([
    { state: 'allowed', response: { status: PermissionStatus.GRANTED, granted: true }, expected: 'granted' },
    { state: 'not asked on iOS', response: { status: PermissionStatus.UNDETERMINED }, expected: 'undetermined' },
    { state: 'not asked on Android', response: {}, expected: 'undetermined' },
    { state: 'refused for good', response: { canAskAgain: false }, expected: 'denied' },
    { state: 'switched off in Android’s settings', response: { granted: true }, expected: 'denied' },
  ])('notifications that are $state count as $expected', async ({ response, expected }) => {
    library.getPermissionsAsync.mockResolvedValue({ ...deniedPermission, ...response });
    library.getExactAlarmPermissionsAsync.mockResolvedValue(deniedPermission);

    expect(await createAlertScheduler(clock).getPermissions()).toEqual({ notifications: expected, exactAlarms: false });
  });

  test('asks for alerts and sounds, but not badges', async () => {
    await createAlertScheduler(clock).requestNotificationPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } });
  });

  test('opens the exact-alarm setting', async () => {
    await createAlertScheduler(clock).requestExactAlarmPermission();

    expect(library.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('in the foreground', () => {
  function getBehaviour(alert: ScheduledAlert, appState: 'active' | 'inactive') {
    createAlertScheduler(clock);
    AppState.currentState = appState;
    const [handler] = library.setNotificationHandler.mock.calls[0];
    return handler?.handleNotification(buildNotification(alert));
  }

  test.each([true, false])('hides a match alert and plays its sound if hasSound is %s', async (hasSound) => {
    expect(await getBehaviour(buildAlert({ hasSound }), 'active')).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: hasSound,
    });
  });

  test.each([
    { fixtureId: 'fixture-1', appState: 'inactive' },
    { fixtureId: null, appState: 'active' },
  ] as const)('presents an alert with fixtureId $fixtureId in an $appState app', async ({ fixtureId, appState }) => {
    expect(await getBehaviour(buildAlert({ fixtureId, hasSound: false }), appState)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('taps', () => {
  test('reports the tap that launched the app, and clears it', () => {
    library.getLastNotificationResponse.mockReturnValue(buildTap(buildAlert()));
    const listener = jest.fn();

    createAlertScheduler(clock).subscribeToAlertTaps(listener);

    expect(listener.mock.calls).toEqual([['fixture-1']]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('reports a tap on a match alert but not on the test alert', () => {
    const listener = jest.fn();
    createAlertScheduler(clock).subscribeToAlertTaps(listener);
    const [emitTap] = library.addNotificationResponseReceivedListener.mock.calls[0];

    emitTap(buildTap(buildAlert({ fixtureId: null })));
    emitTap(buildTap(buildAlert({ fixtureId: 'fixture-2' })));

    expect(listener.mock.calls).toEqual([['fixture-2']]);
  });
});
