import { Platform } from 'react-native';
import { ACCEPTANCE_CHECKS } from '../../../e2e/journeys';
import { recordTrials, teacherOfSam } from '../../../e2e/journeys/steps';
import { command } from './testing/backstage';
import { phonePeople } from './testing/phone-person';

// Tests of whole screens belong in this one file: check 12 briefly blocks every app of its platform.
it.each(Object.entries(ACCEPTANCE_CHECKS))('%s', (_title, journey) =>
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
