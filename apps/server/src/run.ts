import { keepBackups } from './backups/automatic';
import { flushRequestLines, logEvent, logFailure, setLogFormat } from './log';
import { startServer } from './server';
import { readSettings } from './settings';
import { VERSION } from './version';
import { isBuilt, NOT_BUILT } from './website/website';

/** The files in deploy/ wait a little longer than this before they kill the process. */
const STOP_MS = 30_000;

async function startReal(websiteFolder: string) {
  const settings = readSettings(process.env);
  setLogFormat(settings.logFormat ?? 'text');
  const notes = [
    settings.databaseUrl
      ? 'Records are kept in the database at DATABASE_URL.'
      : `Records are kept in ${settings.dataDir}`,
    settings.mail ? 'Sign-in codes are sent by email.' : 'Sign-in codes will appear here.',
  ];
  const server = await startServer({
    settings,
    websiteFolder,
    alongside: ({ owner }) => keepBackups(owner, settings),
  });
  return { settings, server, notes };
}

/** Nothing is lost by it: what was acknowledged is on disk, and devices send the rest again. */
function exitWith(during: string, error: unknown): never {
  flushRequestLines();
  logFailure(during, error);
  process.exit(1);
}

/** Serves until the process is asked to stop. */
export async function runServer({ isDemo, websiteFolder }: { isDemo: boolean; websiteFolder: string }) {
  // Listening from the start lets a store that is still opening be closed, or removed, properly.
  // Repeats are ignored, since Ctrl+C under npm arrives twice.
  const stopAsked = new Promise<string>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  setLogFormat('text');
  const start = isDemo ? (await import('./demo/start')).startDemo : startReal;
  const { settings, server, notes } = await start(websiteFolder);
  // Node would print the error's message, which could quote a record.
  process.on('uncaughtException', (error) => exitWith('The server', error));

  if (!isBuilt(websiteFolder)) notes.push(NOT_BUILT);
  if (settings.logFormat === 'json')
    logEvent('started', () => ({ version: VERSION, url: server.url, port: server.port, notes }));
  else console.log([`IEP Tracker is running at ${server.url}`, ...notes].join('\n'));

  const signal = await stopAsked;
  logEvent('stopping', () => ({ signal }));
  const tooLate = Object.assign(new Error(), { code: 'ETIMEDOUT' });
  setTimeout(() => exitWith('Stopping', tooLate), STOP_MS).unref();
  await server.stop();
  flushRequestLines();
  logEvent('stopped');
}
