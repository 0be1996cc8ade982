import { randomUUID } from 'node:crypto';

export const DAY = 24 * 60 * 60 * 1000;

/** Opens a link in a new tab of the device. */
export async function visit(device, secret) {
  const app = await device.launch();
  const refresh = () => app.links.refresh(secret).then(() => device.settled());
  await refresh();
  return { app, refresh, link: app.links.stateOf(secret).get };
}

/** A teacher's link for Sam's goal, which Ms. Okafor has opened in a browser of her own. */
export async function aLink(school, browser = school.aBrowser()) {
  const teacher = await school.aTeacher();
  const { sam } = teacher;
  const linkId = randomUUID();
  const input = { iepId: sam.iepId, label: 'Room 12', goalIds: [sam.goalId], days: 2 };
  const { secret } = await teacher.app.actions().createLink(sam.id, linkId, input);
  const tab = await visit(browser, secret);
  await tab.link().setRecorder('Ms. Okafor');
  const entry = (correct, fields) => ({
    entryId: randomUUID(),
    input: sam.trials(correct, { sdiMinutes: 0, ...fields }),
  });
  const revoke = () => teacher.app.actions().revokeLink(sam.id, linkId);
  return { ...tab, teacher, sam, linkId, secret, browser, entry, revoke };
}
