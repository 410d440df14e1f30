import type { ComponentType } from 'react';
import type { SqlConnection } from '@/database/SqlConnection';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNow(): number;
}

export type HapticKind = 'selection' | 'event' | 'alert';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface ScreenLock {
  keepAwake(): Promise<void>;
  allowSleep(): Promise<void>;
}

export interface ScheduledAlert {
  id: string;
  /** Milliseconds since the Unix epoch, on `Clock`. */
  fireAt: number;
  title: string;
  body: string;
  hasSound: boolean;
  hasVibration: boolean;
  /** The match that a tap opens; null for the test alert. */
  fixtureId: string | null;
}

export interface AlertPermissions {
  notifications: 'granted' | 'denied' | 'undetermined';
  /** Always true on iOS. */
  exactAlarms: boolean;
}

export interface AlertScheduler {
  getPermissions(): Promise<AlertPermissions>;
  requestNotificationPermission(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. */
  requestExactAlarmPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  listPendingAlerts(): Promise<ScheduledAlert[]>;
  /** Replaces a pending alert with the same id. While the app is active, a match alert only plays its sound. */
  scheduleAlert(alert: ScheduledAlert): Promise<void>;
  cancelAlert(alertId: string): Promise<void>;
  /** Calls `listener` for each tapped match alert, including one that launched the app. Returns the unsubscribe function. */
  subscribeToAlertTaps(listener: (fixtureId: string) => void): () => void;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoPickResult = { status: 'picked'; photoPath: string } | { status: 'cancelled' } | { status: 'denied' };

/** Every `photoPath` is relative to the document directory and is chosen by this service. */
export interface PhotoStorage {
  /** Takes or chooses a photo, resizes it and stores it as a JPEG. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  getPhotoUri(photoPath: string): string;
  /** Returns null when the file is missing. */
  readPhotoBase64(photoPath: string): Promise<string | null>;
  /** Stores a JPEG under a new name and returns its `photoPath`. */
  writePhotoBase64(base64: string): Promise<string>;
  /** Does nothing when the file is missing. */
  deletePhoto(photoPath: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8, without a byte order mark. */
  readText(): Promise<string>;
}

export interface FileExchange {
  shareText(text: string): Promise<void>;
  shareFile(file: { fileName: string; mimeType: 'application/json' | 'text/csv'; content: string }): Promise<void>;
  /** Prints `html` on A4 and shares the PDF. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  /** Returns null when the coach cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  value: Date;
  accessibilityLabel: string;
  onChange(value: Date): void;
}

/** Everything that the app needs from the device. The entry point passes an implementation to `<App>`. */
export interface Services {
  openConnection(): Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  haptics: Haptics;
  screenLock: ScreenLock;
  alerts: AlertScheduler;
  photos: PhotoStorage;
  files: FileExchange;
  /** The control of a date or time field: shows `value` and opens the platform's picker. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
