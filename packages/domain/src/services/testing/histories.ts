/** Random histories of what a team does, kept both as entries and as a plain diary of sessions. */
import fc from 'fast-check';
import { splitMinutes } from '../../sessions';
import { aGoal, anEntry, anId, aRecord, aService } from '../../testing/builders';
import { calendars, dayAt, termLists } from './calendars';

export const GOALS = [aGoal(), aGoal(), aGoal()];
export const SERVICE_IDS = [anId(), anId()];
export const WHOLE_HISTORY = { from: dayAt(-20), to: dayAt(200) };

const date = fc.nat(40).map((step) => dayAt(4 * step));
const serviceId = fc.constantFrom(...SERVICE_IDS, null);
const minutes = fc.integer({ min: 1, max: 61 });
const goals = fc.shuffledSubarray([...GOALS, null], { minLength: 1 });
const reason = fc.constantFrom('student_absent', 'provider_absent', 'school_closed');
const which = fc.nat(99);
const step = (does, fields) => fc.record({ does: fc.constant(does), ...fields });

const steps = fc.array(
  fc.oneof(
    step('record', { date, serviceId, minutes, goals }),
    step('miss', { date, serviceId, minutes, reason }),
    { weight: 2, arbitrary: step('make up', { which, date, minutes, goals }) },
    step('edit', { which, date, minutes, goals }),
    step('move', { which, serviceId }),
    step('void', { which }),
    step('delete', { which }),
  ),
  { maxLength: 40, size: 'max' },
);

function diaryAfter(history) {
  const diary = [];
  for (const { does, which, ...fields } of history) {
    const among = does === 'make up' ? diary.filter((session) => session.reason && session.serviceId) : diary;
    const chosen = among[which % among.length];
    if (does === 'record' || does === 'miss') diary.push({ id: anId(), ...fields });
    else if (!chosen) continue;
    else if (does === 'make up')
      diary.push({ id: anId(), ...fields, serviceId: chosen.serviceId, makesUp: chosen.id });
    else if (does === 'delete') diary.splice(diary.indexOf(chosen), 1);
    else Object.assign(chosen, fields, does === 'void' && { isVoided: true });
    // The input schema allows no make-up without a service.
    if (chosen?.serviceId === null) delete chosen.makesUp;
  }
  return diary;
}

function entriesOf({ id, date, serviceId, minutes, goals, reason, makesUp = null, isVoided }) {
  if (reason) return [anEntry(null, date, { id, serviceId, missedReason: reason, missedMinutes: minutes })];
  const shares = splitMinutes(minutes, goals.length);
  return goals.map((goal, index) =>
    anEntry(goal, date, {
      sessionId: id,
      serviceId,
      sdiMinutes: shares[index],
      makesUpId: makesUp,
      value: goal && 70,
      voidReason: goal && isVoided ? 'Wrong student' : null,
    }),
  );
}

export const histories = fc
  .tuple(steps, calendars, termLists, termLists)
  .map(([history, breaks, ...terms]) => {
    const diary = diaryAfter(history);
    const services = SERVICE_IDS.map((id, index) => aService({ id, terms: terms[index] }));
    return { diary, record: aRecord({ goals: GOALS, services, breaks, entries: diary.flatMap(entriesOf) }) };
  });
