import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { allowScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
// Compiled here, since on a cold cache that takes longer than a journey waits for a screen.
import '@/features/import/source/readers';
import { ACCEPTANCE_CHECKS } from '../../../e2e/journeys';
import { FIRST_RUN } from '../../../e2e/journeys/first-run';
import { IMPORTING } from '../../../e2e/journeys/importing';
import { LESSONS } from '../../../e2e/journeys/lessons';
import {
  issueMarkedReport,
  leaveMarkedWork,
  marksIn,
  startMarkedCaseload,
} from '../../../e2e/journeys/marked';
import { REVIEWING } from '../../../e2e/journeys/reviewing';
import { recordTrials, SAM, signInAgain, teacherOfSam } from '../../../e2e/journeys/steps';
import { codeFrom } from '../../server/src/auth/testing/authenticators';
import { allMail, command, serverOutput } from './testing/backstage';
import { datePicker } from './testing/native/date-picker';
import { guard } from './testing/native/screen-lock';
import { phone } from './testing/phone';
import { phonePeople } from './testing/phone-person';

// Tests of whole screens belong in this one file: check 12 briefly blocks every app of its platform.
it.each(Object.entries({ ...ACCEPTANCE_CHECKS, ...FIRST_RUN, ...LESSONS, ...REVIEWING, ...IMPORTING }))(
  '%s',
  (_title, journey) =>
    journey({
      newPerson: phonePeople(),
      platform: Platform.OS,
      operator: command,
      api: (path, request) => fromNode.fetch(process.env.EXPO_PUBLIC_SERVER_URL + path, request),
      expect,
    }),
);

it('opens a report offline, marked as a draft, and asks no other host for anything', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  const teacher = await teacherOfSam({ newPerson: phonePeople() });
  await teacher.setOnline(false);
  await recordTrials(teacher, 7);
  await teacher.press('Build a report');
  await teacher.press('Generate report');
  expect((await teacher.readPdf()).text).toMatch(/Draft[^]*70% \(7 of 10\)/);
  const places = requests.mock.calls.map(([url]) => url.replace(/\/api\/.*/, ''));
  expect(new Set(places)).toEqual(new Set([process.env.EXPO_PUBLIC_SERVER_URL]));
});

it('keeps every child’s name and text out of addresses, emails, logs and the phone’s storage', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  const teacher = await phonePeople()();
  await startMarkedCaseload(teacher);
  await issueMarkedReport(teacher);
  expect((await teacher.readPdf()).text).toContain('Qzvxanna asks to read first.');
  await leaveMarkedWork(teacher);
  const stored = phone.storedText() + JSON.stringify([...phone.keychain.items]);
  expect(stored).toMatch(/cache\/[^]*queue\/|queue\/[^]*cache\//);
  const addresses = requests.mock.calls.map(([url]) => url).join();
  expect([stored, addresses, await allMail(), await serverOutput()].flatMap(marksIn)).toEqual([]);
});

it('takes a group’s time from the phone’s own picker', async () => {
  const teacher = await teacherOfSam({ newPerson: phonePeople() });
  await teacher.press('Back');
  await teacher.press('Today');
  await teacher.press('New group');
  await teacher.press(/^Sam K\./);
  await teacher.press('Monday');

  datePicker.choice = new Date('2026-01-15T13:30:00');
  await teacher.press('Start time: not chosen');
  if (Platform.OS === 'ios') {
    await fireEvent(await screen.findByTestId('time-picker'), 'change', {
      nativeEvent: { timestamp: +datePicker.choice },
    });
    await teacher.press('Done');
  }
  await teacher.see('1:30 PM');
  await teacher.press('Save group');
  await teacher.press(/^Edit Sam K\., (Mon )?1:30 PM/);
  await teacher.see('Edit group');
});

it('sets up an authenticator, and names this phone among its devices', async () => {
  const teacher = await teacherOfSam({ newPerson: phonePeople() });
  await teacher.press('Back');
  await teacher.press('Settings');
  await teacher.press(/^Sign-in and security/);
  await teacher.see(`The app on ${Platform.OS === 'ios' ? 'iPhone' : 'Android'}`);
  await teacher.press(/^Set up an authenticator app/);
  await teacher.press('Continue');
  const key = (await screen.findByText(/^([A-Z2-7]{4}\s*){8}$/)).props.children.replace(/\s/g, '');
  await teacher.type('6-digit code from the app', codeFrom(key));
  await teacher.press('Turn on');
  await teacher.press('I’ve saved them');
  await teacher.see('10 codes left');
});

describe('the lock', () => {
  const realNow = Date.now;
  afterEach(() => (Date.now = realNow));

  /** The app comes back from the background that much later. */
  function comeBackAfter(minutes) {
    const before = Date.now;
    Date.now = () => before() + minutes * 60_000;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  }

  it('hides the app in the switcher, spares a lesson, and opens to the phone’s own unlock offline', async () => {
    // The library remembers that an earlier test's app asked, and would not ask this phone.
    await allowScreenCaptureAsync();
    const teacher = await teacherOfSam({ newPerson: phonePeople() });
    expect(guard.switcher).toBe(Platform.OS === 'ios' ? 'blurred' : 'blank');
    await teacher.setOnline(false);
    await teacher.press('Record progress');
    await teacher.see('Recording as Dana Rivera');
    await teacher.press('Correct');
    await teacher.see('1 of 1 · 100%');
    comeBackAfter(20);
    await teacher.press('Incorrect');
    await teacher.press('Save entry');
    await teacher.see('Your lesson was saved.');
    await teacher.notSee(/Sam K/);

    await teacher.openApp();
    guard.isOwnerHolding = false;
    await teacher.press('Unlock');
    await waitFor(() => expect(guard.prompts).toBe(1));
    await teacher.see('Locked');
    guard.isOwnerHolding = true;
    await teacher.press('Unlock');
    await teacher.press(SAM);
    await teacher.see(/50%/);
  });

  it('takes only a sign-in on a phone that had no passcode, even once someone has set one', async () => {
    guard.hasPasscode = false;
    const teacher = await teacherOfSam({ newPerson: phonePeople() });
    await teacher.press('Add goal');
    await teacher.type('Goal', 'Half a sentence');
    guard.hasPasscode = true;
    comeBackAfter(15);
    await teacher.see(/^This device has been without a passcode/);
    expect(await teacher.stateOf('Unlock')).toBe('absent');
    await signInAgain(teacher);
    expect((await teacher.field('Goal')).value).toBe('Half a sentence');
    comeBackAfter(15);
    await teacher.press('Unlock');
    await teacher.notSee('Locked');
  });
});
