import { expect, it } from 'vitest';
import { TestDevice } from '../testing/test-device';

// As the first release stored it. Never change this: every later version must still send it.
const FORMAT_1 = `{"format":1,"stamp":"s","value":{"studentId":"sam",
  "labels":{"studentName":"Sam K.","goalTitle":"Reads 20 words","unit":null},"acknowledged":null,"refusal":null,
  "unsent":[{"id":"write-ID","order":1,"action":"save","entry":{"id":"ID","iepId":"iep","sessionId":"session",
    "goalId":"goal","objectiveId":null,"measure":"trials","sessionDate":"2027-01-05",
    "recordedAt":"2027-01-05T15:00:00.000Z","value":70,"correct":7,"attempts":10,"sdiMinutes":15,
    "marks":null,"steps":null,"count":null,"observedMinutes":null,"promptLevel":null,"serviceId":null,
    "missedMinutes":0,"makesUpId":null,"accommodationIds":[],"linkId":null,
    "missedReason":null,"note":null,"authorId":"dana","authorRole":"owner","authorLabel":null,
    "voidReason":null,"version":1}}]}}`;

const account = {
  id: 'dana',
  email: 'dana@school.example',
  displayName: 'Dana',
  hasPassword: true,
  entitlement: 'trial',
  plan: null,
  entitledUntil: '2027-02-01T00:00:00.000Z',
  trialEndsAt: '2027-02-01T00:00:00.000Z',
  family: null,
};

it('sends four entries that were pending when an update installed', async () => {
  const received = new Map();
  const device = new TestDevice(async (path, { method, body }) => {
    if (method !== 'PUT') return Response.json({ account });
    const id = path.split('/').at(-1);
    received.set(id, JSON.parse(body));
    return Response.json({ id, version: 1 });
  });
  for (const id of 'abcd') device.disk.items('queue/dana').set(`entry/${id}`, FORMAT_1.replaceAll('ID', id));

  const app = await device.launch();
  await app.auth.signInWithPassword({ email: account.email, password: 'a long password' });
  expect(app.view().sync.pendingIds.size).toBe(4);
  await app.refresh();
  expect([...received.keys()]).toEqual([...'abcd']);
  expect(received.get('a')).toMatchObject({ version: 1, correct: 7, attempts: 10, sdiMinutes: 15 });
  expect(app.view().sync.pendingIds.size).toBe(0);
});
