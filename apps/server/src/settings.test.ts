import { homedir } from 'node:os';
import { expect, test } from 'vitest';
import { readDemoSettings, readSettings } from './settings';

const PUBLIC_URL = 'https://iep.school.example';
const SMTP_URL = 'smtps://mail.school.example';

test('with no settings, or blank ones, the server keeps to this computer', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toEqual({
    port: 8080,
    host: '127.0.0.1',
    providers: {},
    appLinks: {},
    logFormat: 'text',
    logsRequests: false,
    dataDir: expect.stringContaining(process.env.XDG_DATA_HOME ?? homedir()),
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['HOST', 'localhost:8080'],
  ['DATABASE_URL', 'mysql://me:hunter2@localhost/iep'],
  ['SMTP_URL', 'me:hunter2@localhost'],
  ['PUBLIC_URL', 'iep.school.example'],
  ['PUBLIC_URL', 'https://school.example/iep'],
  ['MAIL_FROM', 'the office'],
  ['REQUIRE_AUTHENTICATOR', 'yes'],
  ['LOG_FORMAT', 'xml'],
  ['LOG_REQUESTS', 'all'],
])('a wrong %s is named, and its value is not repeated', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  expect(() => readSettings({ [name]: value })).not.toThrow('hunter2');
});

test.each([
  [{ HOST: '0.0.0.0', SMTP_URL }, 'PUBLIC_URL must'],
  [{ HOST: '::', PUBLIC_URL }, 'SMTP_URL must'],
  [{ PUBLIC_URL: 'http://iep.school.example', SMTP_URL }, 'PUBLIC_URL must'],
  [{ PUBLIC_URL }, 'SMTP_URL must'],
])('%j is not enough to serve other computers', (env, missing) => {
  expect(() => readSettings(env)).toThrow(missing);
});

test('every wrong setting is named at once', () => {
  const wrong = ['PORT', 'SECRET_KEY', 'STRIPE_SECRET_KEY', 'IOS_APP_ID'];
  const env = { HOST: '0.0.0.0', GOOGLE_CLIENT_SECRET: 'hunter2' };
  for (const name of wrong) env[name] = 'hunter2';
  for (const name of [...wrong, 'PUBLIC_URL', 'SMTP_URL'])
    expect(() => readSettings(env)).toThrow(new RegExp(`\\b${name} must`));
  expect(() => readSettings(env)).toThrow('Set both GOOGLE_CLIENT_ID');
  expect(() => readSettings(env)).not.toThrow('hunter2');
});

test('https and mail together are enough', () => {
  expect(
    readSettings({ HOST: '0.0.0.0', PUBLIC_URL, SMTP_URL, MAIL_FROM: 'it@school.example' }),
  ).toMatchObject({
    host: '0.0.0.0',
    logFormat: 'json',
    logsRequests: true,
    mail: { url: SMTP_URL, from: 'it@school.example' },
  });
});

test('the demo may listen on the network, and ignores every setting about real data', () => {
  const env = { HOST: '0.0.0.0', DATA_DIR: '/real', DATABASE_URL: 'postgres:///real', SMTP_URL };
  expect(readDemoSettings(env, '/demo')).toEqual({ port: 8080, host: '0.0.0.0', dataDir: '/demo' });
});
