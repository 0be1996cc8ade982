import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { QUIET_EXPO, ROOT } from './run.js';

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const port = process.env.PORT || '8080';

function networkAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('--lan needs this computer to be on a network.');
  return found.address;
}

const { result } = concurrently(
  [
    {
      command:
        'npx tsx watch --clear-screen=false apps/server/src/commands/main.ts serve --demo --website apps/client/dist/web',
      cwd: ROOT,
      env: { PORT: port, HOST: lan ? '0.0.0.0' : '127.0.0.1' },
    },
    {
      command: `npx expo start ${lan ? '--lan' : '--localhost'}`,
      cwd: join(ROOT, 'apps/client'),
      env: {
        ...QUIET_EXPO,
        DEV_API_PORT: port,
        EXPO_PUBLIC_SERVER_URL: `http://${lan ? networkAddress() : 'localhost'}:${port}`,
      },
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
