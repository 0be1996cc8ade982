import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Expo's commands would otherwise call its servers. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line with its output shown, and says whether it succeeded. */
export function succeeds(commandLine, { cwd = ROOT, env } = {}) {
  // Through a shell, because npm and npx are batch files on Windows.
  return (
    spawnSync(commandLine, { cwd, env: { ...process.env, ...env }, stdio: 'inherit', shell: true }).status ===
    0
  );
}

export function runOrExit(commandLine, options) {
  if (succeeds(commandLine, options)) return;
  console.error(`\nFailed: ${commandLine}`);
  process.exit(1);
}
