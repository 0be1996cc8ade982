import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { runCommand } from '../testing/spawn-server';

const run = (...args) => runCommand({}, ...args);

test('every command’s help has an example of it', async () => {
  const listed = (await run('--help')).split('Commands:')[1].split('\n\n')[0];
  const names = listed.match(/(?<=^ {2})[a-z-]+/gm).filter((name) => name !== 'help');
  expect(names).toContain('restore');
  for (const name of names)
    expect(await run(name, '--help')).toMatch(new RegExp(`Examples?:\n  iep-tracker ${name}\\b`));
});

test('--version is the package’s', async () => {
  expect(await run('--version')).toBe(`${JSON.parse(readFileSync('package.json', 'utf8')).version}\n`);
});

test.each([
  [['reprot', 'data.csv'], /unknown command 'reprot'\n\(Did you mean report\?\)/],
  [['--dmeo'], /unknown option '--dmeo'\n\(Did you mean --demo\?\)/],
  [['backup', '--to', 'here'], /unknown option '--to'/],
])('%j is refused by name', (args, stderr) =>
  expect(run(...args)).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(stderr) }),
);
