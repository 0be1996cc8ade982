/** A student's checkbox, whose name goes on to their grade. */
export const studentBox = (name: string) => new RegExp(`^${name.replace(/[.()]/g, '\\$&')}`);

/** From any tab, and ends on Today. `students` are names such as "Sam K.", and `days` such as "Monday". */
export async function createGroup(person, { name = '', students, days = [], time = '09:15', minutes = '' }) {
  await person.press('Today');
  await person.press('New group');
  await person.type('Name', name);
  const showAll = /^Show all \d+$/;
  if ((await person.stateOf(showAll)) === 'enabled') await person.press(showAll);
  for (const student of students) await person.press(studentBox(student));
  for (const day of days) await person.press(day);
  if (days.length > 0) await person.type('Start time', time);
  await person.type('Usual length', String(minutes));
  await person.press('Save group');
  await person.control(`Start ${name || students.join(', ')}`).waitFor();
}

/** From a student's page, and ends on their Team tab. `goals` are titles; a student's only goal is ticked already. Returns the address. */
export async function createLink(person, { label = 'Ms. Lee', goals = [] } = {}): Promise<string> {
  await person.press('Team');
  await person.press('New recording link');
  await person.type('Who it is for', label);
  for (const goal of goals) await person.page.getByRole('checkbox', { name: goal, exact: true }).check();
  await person.press('Create link');
  const address = await person.page.getByTestId('link-address').textContent();
  await person.press('Done');
  return address;
}

/** From a student's page. */
export async function revokeLink(person, label = 'Ms. Lee') {
  await person.press('Team');
  await person.press(`Revoke the link for ${label}`);
  await person.press('Revoke');
  await person.see('Link revoked');
}
