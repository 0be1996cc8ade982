import { keepBackups } from './backups/automatic';
import { startServer } from './server';
import { readSettings } from './settings';
import { isBuilt, NOT_BUILT } from './website/website';

async function startReal(websiteFolder: string) {
  const settings = readSettings(process.env);
  const notes = [
    settings.databaseUrl
      ? 'Records are kept in the database at DATABASE_URL.'
      : `Records are kept in ${settings.dataDir}`,
    settings.mail ? 'Sign-in codes are sent by email.' : 'Sign-in codes will appear here.',
  ];
  const server = await startServer({ settings, websiteFolder });
  const backups = keepBackups(server.database.owner, settings);
  return { server: { ...server, stop: () => backups.stop().then(server.stop) }, notes };
}

/** Serves until the process is asked to stop. */
export async function runServer({ isDemo, websiteFolder }: { isDemo: boolean; websiteFolder: string }) {
  // Listening from the start lets a store that is still opening be closed, or removed, properly.
  // Repeats are ignored, since Ctrl+C under npm arrives twice.
  const stopAsked = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const start = isDemo ? (await import('./demo/start')).startDemo : startReal;
  const { server, notes } = await start(websiteFolder);
  if (!isBuilt(websiteFolder)) notes.push(NOT_BUILT);
  console.log([`IEP Tracker is running at ${server.url}`, ...notes].join('\n'));
  await stopAsked;
  await server.stop();
}
