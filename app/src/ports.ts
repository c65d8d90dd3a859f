import type { Day, Weekday } from '@crews/core';
import type { ComponentType } from 'react';
import type { Sql } from './store/sql';
import type { Watched } from './store/watched';
import type { Identity, Network, Scanner, Secrets, TextSharing } from './sync/crewPorts';
import type { Purchases } from './pro/purchases';
import type { Notifications } from './reminders/notifications';
import type { Health } from './health/health';
import type { Printer } from './print/printer';
import type { Capture } from './screens/recap/capture';
import type { ScreenReader } from './ui/story/screenReader';
import type { Widgets } from './widgets/widgets';
import type { Diagnostics } from './usage/diagnostics';
import type { SnapshotFiles } from './snapshots/snapshotFiles';
import type { OpenCopy } from './import/openCopy';
import type { Camera } from './photos/camera';
import type { PhotoFiles } from './photos/photoFiles';
import type { Push } from './push/push';

/** All that the app asks of the device. An entry point builds these and calls `createApp`. */
export interface Ports {
  clock: Clock;
  /** Whether the app is in the foreground. */
  active: Watched<boolean>;
  database: Database;
  files: Files;
  haptics: Haptics;
  locale: DeviceLocale;
  pickers: Pickers;
  /** Our server, which also serves the invite, terms and privacy pages. No slash at the end. */
  serverUrl: string;
  network: Network;
  secrets: Secrets;
  identity: Identity;
  scanner: Scanner;
  textSharing: TextSharing;
  /** Opens the phone's settings for this app, where a denied permission can be given. */
  openSystemSettings: () => void;
  purchases: Purchases;
  notifications: Notifications;
  health: Health;
  printer: Printer;
  capture: Capture;
  screenReader: ScreenReader;
  /** The user's text size, 1 being the usual. */
  textSize: Watched<number>;
  widgets: Widgets;
  diagnostics: Diagnostics;
  snapshotFiles: SnapshotFiles;
  openCopy: OpenCopy;
  camera: Camera;
  photoFiles: PhotoFiles;
  push: Push;
  newId: () => string;
}

export interface Clock {
  now(): number;
  timeZone(): string;
  /** Fires when the time or the zone may have jumped. Returns the function that unsubscribes. */
  onJump(listener: () => void): () => void;
}

export interface Database {
  open: () => Promise<Sql>;
  /** The store's files by name, as they are on disk, readable or not. */
  rawFiles(): Promise<Record<string, Uint8Array>>;
  /** Keeps the closed store under another name, so that `open` starts a new one. */
  setAside(): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the share sheet. */
  share(file: { name: string; mimeType: string; content: string | Uint8Array }): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

export type Haptics = (feel: 'tap' | 'hold' | 'success') => void;

export interface DeviceLocale {
  /** The user's languages as BCP 47 tags, the preferred one first. */
  tags(): string[];
  weekStart(): Weekday;
  uses24HourClock(): boolean;
}

export interface DatePickerProps {
  label: string;
  value: Day;
  earliest: Day;
  onChange: (day: Day) => void;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  value: string;
  onChange: (time: string) => void;
}

export interface Pickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
