import { join } from 'node:path';
import { QUIET_EXPO, ROOT, runOrExit } from './run.js';

// The bytecode compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

runOrExit(`npx expo export --platform ios --platform android --output-dir dist/phones ${bytecode}`, {
  cwd: join(ROOT, 'apps/client'),
  env: { ...QUIET_EXPO, CI: '1' },
});
