/** Faults to plant in the real sync code, to show that the simulation can fail. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { OpenClient } from './world/world';

const SYNC = fileURLToPath(new URL('../packages/sync/src', import.meta.url));

export const PLANTED: Record<string, [file: string, sound: string, faulty: string]> = {
  'saved-before-disk': [
    'store/shelf.ts',
    'await storage.write(',
    '((...write) => storage.write(...write).catch(() => {}))(',
  ],
  'outage-as-sent': [
    'queue/drain.ts',
    'if (!isRefusal(error)) throw error;',
    'if (!isRefusal(error)) return (log) => afterAcknowledgment(log, write, {});',
  ],
  '429-as-refusal': ['api/error.ts', ", 'rate_limited')", ')'],
  'refusal-dropped': ['queue/log.ts', 'return { ...log, refusal };', 'return withoutUnsent(log);'],
  'later-edits-dropped': ['queue/log.ts', 'unsent: log.unsent.slice(index + 1)', 'unsent: []'],
  'edits-merged': ['queue/edits.ts', '[...(log && !log.refusal ? log.unsent : []), write]', '[write]'],
  'new-id-each-send': [
    'queue/queue.ts',
    'routes.saveEntry(studentId, entry.id,',
    'routes.saveEntry(studentId, entry.version === 1 ? device.newId() : entry.id,',
  ],
  'queue-shared-by-users': ['store/shelf.ts', '`queue/${userId}`', '`queue/all`'],
  'queue-wiped-at-sign-out': [
    'session/stored.ts',
    'await device.storage.destroy(cacheVault(userId));',
    'await device.storage.destroy(cacheVault(userId)); await device.storage.destroy(`queue/${userId}`);',
  ],
  'cleared-before-refresh': [
    'cache/refresh.ts',
    'if (await update()) await clearShownWrites().catch(() => undefined);',
    'await clearShownWrites().catch(() => undefined); await update();',
  ],
  'deletions-ignored': ['cache/copy.ts', 'changes.deletedEntryIds)', '[])'],
  'purged-in-memory-only': ['cache/cache.ts', 'if (isHeld) await records.commit([[id, null]]);', ''],
};

/** The sync package as it would be with one fault. No file is changed. */
export async function withFault(name: string): Promise<OpenClient> {
  const [file, sound, faulty] = PLANTED[name] ?? [];
  if (!file || !sound) throw new Error(`There is no planted fault named "${name}".`);
  const path = join(SYNC, file);
  const parts = (await readFile(path, 'utf8')).split(sound);
  if (parts.length !== 2) throw new Error(`To plant ${name}, ${file} must hold this exactly once: ${sound}`);

  const { outputFiles } = await build({
    entryPoints: [join(SYNC, 'client.ts')],
    bundle: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name,
        setup: ({ onLoad }) =>
          onLoad({ filter: /\.ts$/ }, (loaded) =>
            loaded.path === path ? { contents: parts.join(faulty), loader: 'ts' } : null,
          ),
      },
    ],
  });
  const url = `data:text/javascript,${encodeURIComponent(outputFiles[0]?.text ?? '')}`;
  return ((await import(url)) as { openClient: OpenClient }).openClient;
}
