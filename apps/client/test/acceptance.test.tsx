import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
// Compiled here, since on a cold cache that takes longer than a journey waits for a screen.
import '@/features/import/source/readers';
import { ACCEPTANCE_CHECKS } from '../../../e2e/journeys';
import { IMPORTING } from '../../../e2e/journeys/importing';
import { LESSONS } from '../../../e2e/journeys/lessons';
import { REVIEWING } from '../../../e2e/journeys/reviewing';
import { recordTrials, teacherOfSam } from '../../../e2e/journeys/steps';
import { command } from './testing/backstage';
import { datePicker } from './testing/native/date-picker';
import { phonePeople } from './testing/phone-person';

// Tests of whole screens belong in this one file: check 12 briefly blocks every app of its platform.
it.each(Object.entries({ ...ACCEPTANCE_CHECKS, ...LESSONS, ...REVIEWING, ...IMPORTING }))(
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
