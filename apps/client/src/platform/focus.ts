/** A phone's screen reader places the focus itself. */
export function focusScreen(_frame?: unknown, _lastUsed?: unknown): void {}

export const rememberFocus = () => () => {};

export function tidyDialog(_backdrop: unknown): void {}
