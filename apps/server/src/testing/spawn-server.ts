import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { startInbox } from './inbox';

// Not import.meta, which Jest cannot load.
const SERVER = dirname(
  createRequire(join(process.cwd(), 'package.json')).resolve('@iep/server/package.json'),
);
const COMMAND = join(SERVER, '../../bin/iep-tracker.js');
const BUILT_WEBSITE = join(SERVER, '../client/dist/web');

/** Blank, so that the settings of whoever runs the tests cannot point them at real data. */
const NO_SETTINGS = {
  HOST: '',
  DATABASE_URL: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  PUBLIC_URL: '',
  LOG_FORMAT: '',
  ...{ STRIPE_SECRET_KEY: '', STRIPE_WEBHOOK_SECRET: '', STRIPE_MONTHLY_PRICE: '', STRIPE_YEARLY_PRICE: '' },
};

/** Runs the real command to its end, and returns what it printed. A failure rejects with its message. */
export async function runCommand(env: Record<string, string>, ...args: string[]): Promise<string> {
  const options = { env: { ...process.env, ...NO_SETTINGS, ...env } };
  return (await promisify(execFile)(process.execPath, [COMMAND, ...args], options)).stdout;
}

const STARTED = /IEP Tracker is running at (\S+)\n|"event":"started".*"port":(\d+),/;

async function launch(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { ...process.env, ...NO_SETTINGS, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const [, inText, inJson] = STARTED.exec(output) ?? [];
        if (inText ?? inJson) resolve(inText ?? `http://localhost:${inJson}`);
      });
    }
    exited.then(([code]) => reject(new Error(`The server exited with ${code}:\n${output}`)), reject);
  });
  return { child, exited, url, output: () => output };
}

interface SpawnOptions {
  /** Serves the fictional caseload. Its codes go to `output()`, not to the inbox. */
  demo?: boolean;
  /** An exported website to serve instead of the built one. */
  websiteFolder?: string;
  env?: Record<string, string>;
}

/** Runs the real command on a free port, with a temporary store and a mail server on loopback. */
export async function spawnServer({ demo, websiteFolder = BUILT_WEBSITE, env }: SpawnOptions = {}) {
  const [dataDir, inbox] = await Promise.all([mkdtemp(join(tmpdir(), 'iep-test-')), startInbox()]);
  // Naming the folder keeps the command from building the website.
  const args = ['serve', '--website', websiteFolder, ...(demo ? ['--demo'] : [])];
  const settings = { PORT: '0', DATA_DIR: dataDir, SMTP_URL: inbox.url, ...env };
  const cleanUp = () => Promise.all([inbox.stop(), rm(dataDir, { recursive: true, force: true })]);

  let running = await launch(args, settings).catch(async (error) => {
    await cleanUp();
    throw error;
  });
  const { url } = running;

  /** Ends the process and keeps its store. Returns the exit code. */
  async function kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    running.child.kill(signal);
    return (await running.exited)[0];
  }

  return {
    url,
    codeFor: inbox.codeFor,
    mailFor: inbox.mailFor,
    allMail: inbox.allMail,
    /** Runs another command, such as `grant`, against this server's store. */
    command(...commandArgs: string[]) {
      const demoDir = /set DATA_DIR to (.+)\n/.exec(running.output())?.[1];
      return runCommand(demo && demoDir ? { DATA_DIR: demoDir } : settings, ...commandArgs);
    },
    output: () => running.output(),
    pid: () => running.child.pid,
    kill,
    /** Starts again after `kill`, on the same port and store. */
    async restart() {
      running = await launch(args, { ...settings, PORT: new URL(url).port });
    },
    async stop() {
      await kill('SIGTERM');
      await cleanUp();
    },
  };
}
