import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp, type AppOptions } from './app';
import { deleteExpired } from './auth/expiry';
import { openBilling } from './billing/open';
import type { Database } from './db/database';
import { openDatabase } from './db/open';
import { startReportMail } from './family/report-mail';
import { TIMEOUTS, type Timeouts } from './http/timeouts';
import { logFailure } from './log';
import { listenForCommands } from './operator/socket';
import { urlOf, type Settings } from './settings';
import { StartupError } from './startup-error';

const HOUR_MS = 3_600_000;
const GRACE_MS = 10_000;
/** Longer than the app's poll and most proxies' idle time, so that a connection is not closed as it is reused. */
const KEEP_ALIVE_MS = 65_000;

interface ServerOptions extends Omit<AppOptions, 'database' | 'billing'> {
  /** Runs after the migrations and before the first request. */
  prepare?(database: Database): Promise<void>;
  /** Starts work that must end before the database closes. */
  alongside?(database: Database): { stop(): Promise<void> };
}

export interface RunningServer {
  url: string;
  port: number;
  database: Database;
  /** Takes no more requests, lets those in progress and their emails finish, then closes the database. */
  stop(): Promise<void>;
}

const httpServer = ({ headers, upload, silence }: Timeouts): Server =>
  createServer({
    keepAliveTimeout: KEEP_ALIVE_MS,
    headersTimeout: headers,
    requestTimeout: upload,
    connectionsCheckingInterval: headers / 5,
  }).setTimeout(silence);

async function listen(server: Server, { host, port }: Settings): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Could not listen at this HOST and PORT: ${message}.`,
    );
  }
}

async function drain(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await closed;
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

export async function startServer({ prepare, alongside, ...options }: ServerOptions): Promise<RunningServer> {
  const { settings } = options;
  const database = await openDatabase(settings);
  let reportMail: ReturnType<typeof startReportMail> | undefined;
  let isStopping = false;
  try {
    await prepare?.(database);
    database.limitQueries?.();
    const billing = await openBilling(settings, database.owner);
    const app = await createApp({
      ...options,
      database,
      billing,
      onReportIssued: () => reportMail?.wake(),
      isStopping: () => isStopping,
    });
    const server = httpServer(options.timeouts ?? TIMEOUTS).on('request', getRequestListener(app.fetch));
    const port = await listen(server, settings);
    const commands = settings.databaseUrl ? null : await listenForCommands(settings.dataDir, database.owner);
    reportMail = startReportMail(settings, database.owner, urlOf(settings, port));
    const otherWork = alongside?.(database);
    const renewals = billing.watch?.();
    const expiry = setInterval(() => {
      deleteExpired(database.owner).catch((error) => logFailure('Deleting expired sign-ins', error));
    }, HOUR_MS);
    return {
      url: urlOf(settings, port),
      port,
      database,
      async stop() {
        isStopping = true;
        clearInterval(expiry);
        await Promise.all([drain(server).then(reportMail?.stop), otherWork?.stop(), renewals?.stop()]);
        await commands?.stop();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
