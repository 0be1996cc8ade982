import { expect, test } from 'vitest';
import { refusal, Refusal } from '../http/refusals';
import { errorReply } from '../http/replies';
import { isEntryWrite, only, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

test.each([
  refusal('database_full'),
  refusal('database_read_only'),
  new Refusal('rate_limited', 'Too many requests.', { retryAfterSeconds: 30 }),
])('entries wait and the cause is shown for “$message”, and then they are sent', async (answer) => {
  const { app, device, sam } = await school.aTeacher();
  device.network = only(isEntryWrite, async () => errorReply(answer));
  const ids = [await sam.record(app, 6), await sam.record(app, 7)];
  await app.refresh();
  await device.settled();
  expect(app.view().sync).toMatchObject({ trouble: answer.message, refused: [], pendingIds: new Set(ids) });

  device.network = working;
  device.clockOffset += 30_000;
  await app.refresh();
  expect(app.view().sync).toMatchObject({
    state: 'online',
    trouble: null,
    refused: [],
    pendingIds: new Set(),
  });
  expect(await school.scoresOf(sam)).toEqual([6, 7]);
});
