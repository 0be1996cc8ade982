import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { invite, recordTrials, SAM, signIn, signUp, teacherOfSam } from '../../../e2e/journeys/steps';
import { launchApp } from './testing/app';
import { newEmail, otherSchool } from './testing/backstage';
import { phone } from './testing/phone';
import { person } from './testing/phone-person';
import { launchByLink, openLink, pressBack } from './testing/system';

// Not the other tests' server, where one of them briefly blocks every app.
let north, south, requests;
beforeAll(async () => ([north, south] = await Promise.all(['north', 'south'].map(otherSchool))));
beforeEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = north.url;
  requests = jest.spyOn(globalThis, 'fetch').mockClear();
});

const at = (school, email) => ({
  ...person(email),
  emailedCode: () => school.codeFor(email),
  lastEmail: () => school.mailFor(email),
});
const sentTo = (school) => requests.mock.calls.filter(([url]) => url.startsWith(`${school.url}/`));
const tokensSentTo = (school) =>
  new Set(sentTo(school).flatMap(([, { headers }]) => headers.Authorization ?? []));
const appLink = (path, school) => `iep-tracker:/${path}?server=${encodeURIComponent(school.url)}`;

it('asks for a server when none is built in, explains failures, and remembers it', async () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  const teacher = at(south, newEmail());
  const app = await launchApp();
  await teacher.type('Server address', 'dana@school.org');
  await teacher.press('Continue');
  await teacher.see(/^Enter the address of your school/);
  await teacher.setOnline(false);
  await teacher.type('Server address', south.url);
  await teacher.press('Continue');
  await teacher.see(/^Can’t reach|^This device is offline/);
  await teacher.setOnline(true);

  await openLink('iep-tracker://connect?server=ftp%3A%2F%2Fschool.example');
  await teacher.see(/^That link doesn’t hold/);
  await openLink(appLink('/connect', south));
  await teacher.see(south.url);
  await teacher.press('Connect');
  await signUp(teacher);
  await teacher.see('No students yet');

  await app.unmount();
  process.env.EXPO_PUBLIC_SERVER_URL = north.url;
  await launchApp();
  await teacher.see('No students yet');
  expect(sentTo(north)).toEqual([]);
});

it('keeps one server’s token, records and unsent entries from another, and sends them on return', async () => {
  const email = newEmail();
  const [atNorth, atSouth] = [at(north, email), at(south, email)];
  const app = await launchApp();
  await teacherOfSam({ newPerson: async () => atNorth });
  phone.cutOffFrom(north.url);
  await recordTrials(atNorth, 7);
  const studentId = app.getSearchParams().studentId;

  await openLink(appLink('/connect', south));
  await atNorth.see(/^1 entry has not reached the server, and will wait/);
  expect(sentTo(south)).toEqual([]);
  await atNorth.press('Cancel');
  await atNorth.see(/70%/);

  await openLink(appLink('/connect', south));
  await atNorth.press('Sign out and connect');
  await atSouth.see(`Unsent entries for ${north.url}`);
  phone.cutOffFrom(null);
  await signUp(atSouth);
  await atSouth.see('No students yet');
  expect(app.getPathname()).toBe('/');

  await app.unmount();
  await launchApp();
  await atSouth.press('Settings');
  await atSouth.press(/^Server/);
  await atSouth.press(/Unsent entries are waiting for it$/);
  await atSouth.press('Sign out and connect');
  await atNorth.see('Use a password');
  await signIn(atNorth);
  await waitFor(() => expect(phone.query("select 1 from items where vault like 'queue/%'")).toEqual([]));

  expect(JSON.stringify(sentTo(south))).not.toMatch(new RegExp(`${studentId}|/entries`));
  const [northTokens, southTokens] = [north, south].map(tokensSentTo);
  expect([northTokens.size, southTokens.size]).toEqual([2, 1]);
  expect([...southTokens].filter((token) => northTokens.has(token))).toEqual([]);

  await screen.unmount();
  phone.reinstall();
  await launchApp();
  await signIn(atNorth);
  await atNorth.press(SAM);
  await atNorth.see(/70%/);
});

it('brings an invited person to the invite’s server', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = south.url;
  const [teacher, therapist] = [at(south, newEmail()), at(south, newEmail())];
  const teachersApp = await launchApp();
  await teacherOfSam({ newPerson: async () => teacher });
  const [, path, code] = /Open http:\/\/[^/]+(\/invite\/(\w+))/.exec(await invite(teacher, therapist));
  await teachersApp.unmount();
  phone.erase();

  process.env.EXPO_PUBLIC_SERVER_URL = north.url;
  await launchByLink(appLink(path, south));
  await therapist.press('Connect');
  await therapist.see(/^You’re invited/);
  await signUp(therapist, 'Priya Nair');
  await therapist.press('Accept invite');
  await therapist.see('Sam K.');
  expect(JSON.stringify(sentTo(north))).not.toContain(code);

  await openLink(appLink('/invite/TEAM2468', south));
  expect(await screen.findByDisplayValue('TEAM2468')).toBeOnTheScreen();
});

it('shows a recording link’s secret only to its own server', async () => {
  const aide = at(north, newEmail());
  const [northSecret, southSecret] = ['n', 's'].map((letter) => letter.repeat(43));
  await launchByLink(`${appLink('/link', north)}#${northSecret}`);
  await aide.see('This link no longer works');
  await openLink(`${appLink('/link', south)}#${southSecret}`);
  await aide.press('Connect');
  await waitFor(() => expect(JSON.stringify(sentTo(south))).toContain(southSecret));
  await aide.see('This link no longer works');
  expect(JSON.stringify(sentTo(south))).not.toContain(northSecret);
  expect(JSON.stringify(sentTo(north))).not.toContain(southSecret);
});

it('leaves no screen of the last server to go back to', async () => {
  const teacher = at(north, newEmail());
  await launchApp();
  await signUp(teacher);
  await openLink(appLink('/invite/TEAM2468', north));
  await screen.findByDisplayValue('TEAM2468');
  await act(() => router.push('/settings'));
  await openLink(appLink('/connect', south));
  await teacher.press('Sign out and connect');
  await teacher.see('Use a password');
  await signUp(at(south, newEmail()));
  await teacher.see('No students yet');
  expect(router.canGoBack()).toBe(false);
});

if (Platform.OS === 'android') {
  it('gives Back to what is on top, and keeps an unsaved lesson', async () => {
    const teacher = at(north, newEmail());
    await launchApp();
    await teacherOfSam({ newPerson: async () => teacher });
    await teacher.press('Record progress');
    await teacher.press('Correct');
    await openLink(appLink('/connect', south));
    await teacher.see('Connect to this server?');
    expect(await pressBack()).toBe(false);
    await teacher.see('1 of 1 · 100%');
    expect(await pressBack()).toBe(false);
    await teacher.press('Record progress');
    await teacher.see('1 of 1 · 100%');

    await pressBack();
    await pressBack();
    await teacher.press('Settings');
    await teacher.press(/^Lock now/);
    await teacher.see('Locked');
    expect(await pressBack()).toBe(true);
    await teacher.press('Unlock');
    await teacher.see('Sign-in and security');
  });
}
