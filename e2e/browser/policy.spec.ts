import { recordTrials, teacherOfSam } from '../journeys/steps';
import { expect, test } from './fixtures';

test('a report prints under the policy, which stops what is injected, and no address shows a record', async ({
  newPerson,
  faults,
}) => {
  const teacher = await teacherOfSam({ newPerson });
  const { page } = teacher;
  const [studentPath] = /\/students\/[^/]+/.exec(page.url());
  await recordTrials(teacher, 7);
  await teacher.press('Build a report');
  await teacher.press('Generate report');
  await teacher.readPdf();
  await page.evaluate(() => {
    // A frame that the policy stopped would belong to no origin, and could not be reached here.
    const noteLoad = ({ target }) => {
      if (target.tagName !== 'IFRAME') return;
      target.contentWindow.print = () => (document.body.dataset.printed = target.contentDocument.contentType);
    };
    document.addEventListener('load', noteLoad, true);
  });
  await teacher.press('Print');
  await expect(page.locator('body')).toHaveAttribute('data-printed', 'application/pdf');
  expect(faults).toEqual([]);

  await page.evaluate(() => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'window.wasRun = true' }));
  });
  await expect.poll(() => faults.join()).toContain('script-src-elem stopped inline');
  expect(await page.evaluate(() => window.wasRun)).toBeUndefined();
  faults.length = 0;

  expect((await teacher.api('GET', `${studentPath}/changes`)).entries).toHaveLength(1);
  const typedIn = await page.request.get(`/api${studentPath}/changes`);
  expect([typedIn.status(), typedIn.headers()['cache-control']]).toEqual([401, 'no-store']);
});
