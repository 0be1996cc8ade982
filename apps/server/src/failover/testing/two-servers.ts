import { onTestFinished } from 'vitest';
import { startInbox } from '../../testing/inbox';
import { freePort } from '../../testing/postgres-cluster';
import { spawnServer } from '../../testing/spawn-server';
import { startNginx } from './nginx';

/** Two real processes, started at the same moment, and nginx in front of them. Postgres knows each by its port. */
export async function startTwoServers(nginxProgram: string, databaseUrl: string) {
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  const ports = await Promise.all([freePort(), freePort()]);
  const shared = { DATABASE_URL: databaseUrl, SMTP_URL: inbox.url, PUBLIC_URL: 'https://iep.school.example' };
  const starts = ports.map(async (port) => {
    const server = await spawnServer({ env: { ...shared, PORT: String(port), PGAPPNAME: String(port) } });
    onTestFinished(server.stop);
    return [String(port), server] as const;
  });
  await Promise.allSettled(starts);
  const servers = new Map(await Promise.all(starts));
  const nginx = await startNginx(nginxProgram, ports);
  onTestFinished(nginx.stop);
  return { servers, nginx, url: nginx.url, codeFor: inbox.codeFor };
}
