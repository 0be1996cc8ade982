import type { Person, World } from './person';

/** A year whose spring is in the past, whenever the tests run. */
export const YEAR = new Date().getFullYear() - 1;
const GOAL = 'Reads **20** words *aloud*';
/** His row in the caseload. */
export const SAM = /Sam K\..*Grade 3/;

/** Where the address is already known. */
export async function signInAgain(person: Person) {
  await person.press('Email me a code');
  await person.type('Code', await person.emailedCode());
  await person.press('Sign in');
}

export async function signIn(person: Person) {
  await person.type('Email', person.email);
  await signInAgain(person);
}

export async function signUp(person: Person, name = 'Dana Rivera') {
  await signIn(person);
  await person.type('Your name', name);
  await person.press('Continue');
}

export async function addStudent(person: Person, firstName = 'Sam', lastInitial = 'K') {
  await person.press('Add student');
  await person.type('First name', firstName);
  await person.type('Last initial', lastInitial);
  await person.press('3');
  await person.chooseDate('IEP starts', `${YEAR}-01-15`);
  await person.chooseDate('IEP ends', `${YEAR + 2}-01-14`);
  await person.press('Save student');
  await person.see(`Added ${firstName} ${lastInitial}.`);
}

/** From the student's page, and back to it. */
export async function addTrialsGoal(person: Person, text = GOAL) {
  await person.press('Add goal');
  await person.type('Goal', text);
  await person.press(/^Trials/);
  await person.type('Baseline', '40');
  await person.type('Target', '80');
  await person.press('Save goal');
  await person.see('No data');
}

/** Leaves a new case manager on the page of Sam K., who has one trials goal. */
export async function teacherOfSam(world: Pick<World, 'newPerson'>) {
  const teacher = await world.newPerson();
  await signUp(teacher);
  await addStudent(teacher);
  await teacher.press(SAM);
  await addTrialsGoal(teacher);
  return teacher;
}

/** From the student's page, and back to it. */
export async function recordTrials(person: Person, correct: number, { minutes = 0, date = '' } = {}) {
  await person.press('Record progress');
  await person.type('Number correct', String(correct));
  await person.type('Attempts', '10');
  for (let added = 0; added < minutes; added += 15) await person.press('Add 15 minutes');
  if (date) await person.chooseDate('Session date', date);
  await person.press('Save entry');
  await person.see(new RegExp(`^Saved ${correct * 10}%`));
}

/** From the student's page. Returns the email that the person invited gets. */
export async function invite(teacher: Person, invitee: Person) {
  await teacher.press('Team');
  await teacher.press('Invite');
  await teacher.type('Email', invitee.email);
  await teacher.press('Speech therapist');
  await teacher.press('Send invite');
  await teacher.see('Invite sent');
  await teacher.press('Done');
  return invitee.lastEmail();
}

/** Leaves a speech therapist at their caseload, on the team of Sam K. */
export async function joinTeamOfSam(world: Pick<World, 'newPerson'>) {
  const therapist = await world.newPerson();
  await signUp(therapist, 'Priya Nair');
  await therapist.see('No students yet');
  const teacher = await teacherOfSam(world);
  const message = await invite(teacher, therapist);

  await therapist.openApp();
  await therapist.press('Join a team with a code');
  await therapist.type('Invite code', /code (\w{4}-\w{4})/.exec(message)[1].toLowerCase());
  await therapist.press('Accept invite');
  await therapist.see('Sam K.');
  return { teacher, therapist };
}
