const COMMENT_ID = '5b1f0c52-7c1e-4f0a-9d53-2f6a8e1b7c40';

/** Signs in as one of the demo's people, such as `dana.rivera`. */
export async function signInToDemo(person, name = 'dana.rivera') {
  await person.press('Use a password');
  await person.type('Email', `${name}@example.org`);
  await person.type('Password', 'demo-password');
  await person.press('Sign in');
  await person.see(name === 'jordan.kim' ? 'Sam K.' : 'Aaliyah J.');
  return person;
}

/** The ids of Sam K.'s records, by their names in a route. */
export async function idsOfSam(teacher) {
  const { students } = await teacher.api('GET', '/caseload');
  const records = await Promise.all(
    students.map(({ id }) => teacher.api('GET', `/students/${id}/changes?since=`)),
  );
  const named = (name) => records.find(({ plan }) => plan.student.firstName === name);
  const { plan, entries } = named('Sam');
  const { planner } = await teacher.api('GET', '/planner');
  const goalId = plan.goals.find(({ title }) => title === 'Reading fluency').id;
  // Only its author can edit a comment, and the demo has none of Dana's on Sam.
  const comment = {
    version: 1,
    goalId,
    date: planner.reporting.periods[0].to,
    text: 'Sam reads to the class.',
  };
  if (!plan.comments.some(({ id }) => id === COMMENT_ID))
    await teacher.api('PUT', `/students/${plan.student.id}/comments/${COMMENT_ID}`, comment);
  return {
    ...planner.reporting.periods[0],
    code: 'ABCD-2345',
    studentId: plan.student.id,
    classmateId: named('Aaliyah').plan.student.id,
    groupId: planner.groups.find(({ studentIds }) => studentIds.length > 1).id,
    goalId,
    entryId: entries.findLast((entry) => entry.goalId === goalId).id,
    serviceId: plan.services[0].id,
    accommodationId: plan.accommodations[0].id,
    commentId: COMMENT_ID,
    reportId: plan.reports[0].id,
  };
}
