import { AccessibilityInfo } from 'react-native';

/** Phones have no keyboard shortcuts. */
export function listenForShortcuts(_actionOf: (shortcut: string) => (() => unknown) | undefined): () => void {
  return () => {};
}

export const keysOfChoice = (_press: () => void): object => ({});

export function bringIntoView(_element: unknown): void {}

export const areSingleKeysAllowed = (): boolean => false;

export function allowSingleKeys(_allowed: boolean): void {}

export const isStepping = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();
