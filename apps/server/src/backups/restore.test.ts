import { randomBytes } from 'node:crypto';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { beforeAll, expect, test, vi } from 'vitest';
import {
  clusterUrl,
  describeEngines,
  describeOnPostgres,
  newDataDir,
  scratchFolder,
} from '../testing/engines';
import { createDatabase } from '../testing/postgres-databases';
import { aPdf, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { fillRecord } from '../testing/whole-record';
import { everyRow, inspect, schemaOf } from './testing/contents';
import { at, backupOf, restoreTo, serving, withDataDir } from './testing/stores';

// Each test opens the embedded store several times.
vi.setConfig({ testTimeout: 180_000 });

const AWKWARD = 'a "quote", a \\ (and) {braces}\n\tniño 🙂 \\N NULL';
const SIGNED_OUT = { 'private.sessions': [], 'private.codes': [] };

async function fill(server) {
  const sam = await addStudent(await server.signIn());
  await fillRecord(server, sam);
  await sam.addEntry(sam.owner, { note: AWKWARD });
  await server.sql`update app.goals set baseline = 100 / 3::float8`;
  await issue(sam, { pdf: aPdf(randomBytes(300_000)), model: { format: 1, text: AWKWARD, none: null } });
  // Emailing the parent changes rows too.
  await vi.waitUntil(
    async () => (await server.sql`select id from private.report_notices`).length === 0,
    60_000,
  );
  return { sam, cursor: (await sam.read()).cursor };
}

describeEngines('a restore', (newStore) => {
  let store, file, sam, cursor, rows;
  beforeAll(async () => {
    store = await withDataDir(await newStore());
    await serving(store, async (server) => {
      ({ sam, cursor } = await fill(server));
      file = await backupOf(store);
      rows = await everyRow(server.database.owner);
    });
  });

  test('gives the same rows and schema, signs everyone out, and makes devices fetch afresh', async () => {
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    const copy = await withDataDir(await newStore());
    const schema = await inspect(copy, schemaOf);
    expect(await restoreTo(copy, file)).toMatch(/^Restored 1 student and 1 entry.*could NOT be reapplied/s);
    await serving(copy, async (server) => {
      expect(await everyRow(server.database.owner)).toEqual({ ...rows, ...SIGNED_OUT });
      expect(await schemaOf(server.database.owner)).toEqual(schema);
      expect((await at(server, sam.owner).get('/account')).outcome).toBe('401 signed_out');
      const owner = await server.signIn(sam.owner.email);
      expect(await sam.read(owner, cursor)).toMatchObject({ complete: true, entries: [{ note: AWKWARD }] });
      await addStudent(owner);
      expect(await server.sql`select position from app.goals order by 1`).toEqual([
        { position: 1 },
        { position: 2 },
      ]);
    });
  });

  test('changes nothing while a server runs, unasked, or when it fails halfway', async () => {
    await serving(store, () => expect(restoreTo(store, file, true)).rejects.toThrow('A server is using'));
    await expect(restoreTo(store, file)).rejects.toThrow(/already holds data.*--replace/);
    const other = await withDataDir(await newStore());
    await inspect(other, (owner) => sql`alter table app.reports add column extra text`.execute(owner));
    await expect(restoreTo(store, await backupOf(other), true)).rejects.toThrow(/does not fit.*app\.reports/);
    expect(await inspect(store, everyRow)).toEqual(rows);
  });

  test('over another store’s data keeps that as a backup, and takes nothing from it', async () => {
    const other = await withDataDir(await newStore());
    // The tests' stores are copies of one.
    await inspect(other, (owner) => sql`update private.store set signing_secret = default`.execute(owner));
    await serving(other, async (server) => addStudent(await server.signIn()));
    const replaced = await inspect(other, everyRow);
    const said = await restoreTo(other, file, true);
    expect(said).toContain('belongs to another store');
    expect(await inspect(other, everyRow)).toEqual({ ...rows, ...SIGNED_OUT });
    await restoreTo(other, /kept for 30 days in (.+)/.exec(said)[1], true);
    expect(await inspect(other, everyRow)).toEqual({ ...replaced, ...SIGNED_OUT });
  });

  test('over tables that it cannot follow says so, and reapplies nothing halfway', async () => {
    await inspect(store, (owner) => sql`alter table app.entries rename void_reason to other`.execute(owner));
    expect(await restoreTo(store, file, true)).toMatch(/could NOT be reapplied: .*void_reason/);
    expect(await inspect(store, everyRow)).toEqual({ ...rows, ...SIGNED_OUT });
  });
});

test('a file that is cut short, altered, foreign or newer is refused by name, and nothing is made', async () => {
  const store = { DATA_DIR: await newDataDir() };
  const whole = await readFile(await backupOf(store));
  const edited = (from, to) => gzipSync(gunzipSync(whole).toString().replace(from, to));
  await inspect(store, (owner) =>
    sql`insert into private.migrations (name) values ('9999-later.sql')`.execute(owner),
  );
  const folder = await scratchFolder();
  const [path, target] = [join(folder, 'file'), { DATA_DIR: join(folder, 'data') }];
  for (const [bytes, cause] of [
    [whole.subarray(0, -1), 'is cut short'],
    [whole.subarray(0, whole.length / 2), 'is cut short'],
    [edited(/.*\n$/, ''), 'is cut short'],
    [whole.map((byte, index) => (index === whole.length - 6 ? byte ^ 1 : byte)), 'damaged or altered'],
    [edited('(t,', '(f,'), 'damaged or altered'],
    [edited(/$/, '["more"]\n'), 'damaged or altered'],
    ['', 'is cut short'],
    ['Student,Goal\n', 'is not a backup'],
    [gzipSync('create table students ();\n'), 'is not a backup'],
    [edited('"version":1', '"version":2'), 'newer IEP Tracker'],
    [await readFile(await backupOf(store)), 'newer IEP Tracker'],
  ]) {
    await writeFile(path, bytes);
    await expect(restoreTo(target, path)).rejects.toThrow(cause);
  }
  await expect(restoreTo(target, join(folder, 'missing'))).rejects.toThrow('does not exist');
  await expect(restoreTo(target, folder)).rejects.toThrow('no store in it');
  await expect(restoreTo(store, store.DATA_DIR)).rejects.toThrow('DATA_DIR itself');
  await expect(stat(target.DATA_DIR)).rejects.toThrow('ENOENT');
});

describeOnPostgres('moving an embedded store into Postgres', () => {
  test('needs no superuser, keeps every row and sign-in, and leaves the policies in force', async () => {
    const embedded = { DATA_DIR: await newDataDir() };
    const moved = await withDataDir({
      DATABASE_URL: await createDatabase(clusterUrl, { template: 'template0' }),
    });
    const { sam } = await serving(embedded, async (server) => {
      await expect(restoreTo(moved, embedded.DATA_DIR)).rejects.toThrow('A server is using');
      return fill(server);
    });
    expect(await restoreTo(moved, embedded.DATA_DIR)).toMatch(
      /^Restored 1 student and 1 entry, as of .* UTC\.$/,
    );
    expect(await inspect(moved, everyRow)).toEqual(await inspect(embedded, everyRow));
    expect(await inspect(moved, schemaOf)).toEqual(
      await inspect({ DATABASE_URL: await createDatabase(clusterUrl) }, schemaOf),
    );
    await serving(moved, async (server) => {
      expect(await server.sql`select rolsuper from pg_roles where rolname = current_user`).toEqual([
        { rolsuper: false },
      ]);
      const stranger = await server.signIn();
      expect((await stranger.get(`${sam.path}/changes`)).outcome).toBe('404 not_found');
      expect(await server.sqlAs(stranger)`select id from app.entries`).toEqual([]);
      expect(await server.sqlAs(sam.owner)`select id from app.entries`).toHaveLength(1);
      await expect(server.sqlAs(stranger)`select from private.users`).rejects.toThrow('permission denied');
    });
  });
});
