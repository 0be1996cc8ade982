import { once } from 'node:events';
import { createServer } from 'node:http';
import { checkServer } from '@/data/servers/check';
import { namesServer, readServerLink } from '@/platform/server-address';

const SCHOOL = 'https://iep.school.org';
const named = `server=${encodeURIComponent(SCHOOL)}`;

it.each([
  [' IEP.School.org ', '/'],
  ['https://iep.school.org:443/settings?a=b', '/'],
  [`${SCHOOL}/connect`, '/'],
  [`${SCHOOL}/invite/TEAM2468`, '/invite/TEAM2468'],
  [`${SCHOOL}/invite/TEAM2468/?utm_source=mail`, '/invite/TEAM2468'],
  ['iep.school.org/family/invite/TEAM2468', '/family/invite/TEAM2468'],
  [`${SCHOOL}/link#a-B_1`, '/link#a-B_1'],
  [`iep-tracker://connect?${named}`, '/'],
  [`iep-tracker://invite/TEAM2468?${named}`, '/invite/TEAM2468'],
  [`iep-tracker://delete-account?${named}`, '/'],
])('reads %s', (text, path) => {
  expect(readServerLink(text)).toEqual({ server: SCHOOL, path });
});

it.each([
  '',
  'my school',
  'dana@school.org',
  `${SCHOOL}@other.example`,
  'iep.schооl.org',
  'ftp://iep.school.org',
  'https://',
  'iep.school.org:port',
  'iep-tracker://connect?server=%',
  `${'a'.repeat(300)}.org`,
])('refuses “%s”', (text) => {
  expect(() => readServerLink(text)).toThrow('Enter the address');
});

it('takes plain http only in development', () => {
  expect(readServerLink('http://localhost:8081').server).toBe('http://localhost:8081');
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    for (const text of ['http://localhost:8081', 'iep-tracker://connect?server=http%3A%2F%2Fiep.school.org'])
      expect(() => readServerLink(text)).toThrow('must start with https://');
  } finally {
    release.restore();
  }
});

it('leaves a provider’s answer and a plain launch to the router', () => {
  expect(['iep-tracker://sign-in#a=b&server=c', 'iep-tracker:///', '/'].filter(namesServer)).toEqual([]);
});

it.each([
  [200, '<h1>Guest Wi-Fi</h1>', 'is not an IEP Tracker server'],
  [200, '{"status":"ok"}', 'is not an IEP Tracker server'],
  [404, 'Not found', 'is not an IEP Tracker server'],
  [302, '', 'leads on to another address'],
  [502, 'Bad gateway', 'isn’t taking requests'],
])('explains a %s of “%s”', async (status, text, reason) => {
  const Location = `${process.env.EXPO_PUBLIC_SERVER_URL}/api/version?platform=ios`;
  const other = createServer((_, response) => response.writeHead(status, { Location }).end(text));
  await once(other.listen(0, '127.0.0.1'), 'listening');
  const checking = checkServer(`http://127.0.0.1:${other.address().port}`);
  await expect(checking.finally(() => other.close().closeAllConnections())).rejects.toThrow(reason);
});
