import type { PdfRun } from '@iep/report/testing';

type Name = string | RegExp;

/**
 * Someone at a device, who knows the app only by the words on its screens. The journeys are written once
 * against this, and run in a browser and in the iOS and Android presets.
 */
export interface Person {
  email: string;
  emailedCode(): Promise<string>;
  lastEmail(): Promise<string>;
  /** Starts the app afresh at the caseload. A journey does this whenever it turns to another person. */
  openApp(): Promise<void>;
  setOnline(online: boolean): Promise<void>;
  press(name: Name): Promise<void>;
  stateOf(name: Name): Promise<'enabled' | 'disabled' | 'absent'>;
  type(label: string, text: string): Promise<void>;
  chooseDate(label: string, date: string): Promise<void>;
  see(text: Name): Promise<void>;
  notSee(text: Name): Promise<void>;
  styleOf(words: string): Promise<{ bold: boolean; italic: boolean }>;
  /** What the field holds, and the message that describes it. */
  field(label: string): Promise<{ value: string; message: string }>;
  /** The report that is open in the viewer. */
  readPdf(): Promise<{ text: string; runs: PdfRun[] }>;
}

export interface World {
  /** Someone new, at the sign-in screen of a device of their own. */
  newPerson(): Promise<Person>;
  platform: 'ios' | 'android' | 'web';
  /** Runs an `iep-tracker` command against the server. */
  operator(...args: string[]): Promise<string>;
  api(path: string, request: RequestInit): Promise<Response>;
  expect: typeof import('vitest').expect;
}

export type Journeys = Record<string, (world: World) => Promise<void>>;
