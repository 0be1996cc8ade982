import { expect, onTestFinished, vi } from 'vitest';

/** Keeps an outage's log lines out of the test's output, and returns them. */
export function quietLog() {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  return () => log.mock.calls.join('\n');
}

/** A reply that tells the app to try later, and tells its user why. */
export function expectOutage({ outcome, headers, body }, cause: RegExp) {
  expect([outcome, body.error?.message]).toEqual(['503 unavailable', expect.stringMatching(cause)]);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
}

/** Sends the entry until it is acknowledged, as the app does. */
export const expectSavedInTime = (entry, author) =>
  expect.poll(() => entry.send(author), { timeout: 45_000, interval: 200 }).toBe('200');

export const entryIdsOf = async (student) => (await student.read()).entries.map(({ id }) => id).sort();
