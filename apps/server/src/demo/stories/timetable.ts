/** The case manager comes first, and owns every student. */
export const STAFF = {
  owner: { email: 'dana.rivera@example.org', displayName: 'Dana Rivera' },
  slp: { email: 'priya.nair@example.org', displayName: 'Priya Nair' },
  ot: { email: 'marcus.bell@example.org', displayName: 'Marcus Bell' },
  aide: { email: 'elena.soto@example.org', displayName: 'Elena Soto' },
};
export type StaffRole = keyof typeof STAFF;

/** A standing time on someone's timetable. Its sessions, its service and its saved group all follow from it. */
export interface Slot {
  /** Null is time that the IEP does not list. */
  service: string | null;
  provider: StaffRole;
  /** Monday is 1. */
  weekdays: number[];
  time: string;
  minutes: number;
  group?: string;
  /** Held on the first such weekday of a month alone. */
  monthly?: true;
  /** Its weekdays until the team changed the service, halfway through the IEP so far. */
  earlierWeekdays?: number[];
}

const slot = (
  service: string | null,
  provider: StaffRole,
  weekdays: number[],
  time: string,
  minutes: number,
  more: Pick<Slot, 'group' | 'monthly' | 'earlierWeekdays'> = {},
): Slot => ({ service, provider, weekdays, time, minutes, ...more });

const SPEECH = 'Speech and language';
const THERAPY = 'Occupational therapy';

export const SLOTS = {
  earlyReaders: slot('Reading instruction', 'owner', [1, 3], '09:00', 20, { group: 'Early readers' }),
  numberSense: slot('Math instruction', 'owner', [2, 4], '09:00', 20, { group: 'Number sense' }),
  mathGroup: slot('Math instruction', 'owner', [2, 5], '10:15', 30, {
    group: 'Math group',
    earlierWeekdays: [2],
  }),
  mondayResource: slot('Resource room', 'owner', [1], '11:15', 30),
  wednesdayResource: slot('Resource room', 'owner', [3], '11:15', 45),
  thursdayResource: slot('Resource room', 'owner', [4], '11:15', 45),
  readingGroup: slot('Reading intervention', 'owner', [1, 2, 3, 4, 5], '13:30', 15, {
    group: 'Reading group',
  }),
  preschoolSpeech: slot(SPEECH, 'slp', [2, 4], '09:45', 20),
  primarySpeech: slot(SPEECH, 'slp', [1, 3], '10:00', 30, { group: 'Speech club' }),
  fridaySpeech: slot(SPEECH, 'slp', [5], '11:00', 20),
  mondayTherapy: slot(THERAPY, 'ot', [1], '10:45', 30),
  tuesdayTherapy: slot(THERAPY, 'ot', [2], '11:00', 15),
  wednesdayTherapy: slot(THERAPY, 'ot', [3], '09:30', 30),
  therapyConsult: slot(`${THERAPY} consult`, 'ot', [4], '12:30', 30, { monthly: true }),
  mondayObservation: slot(null, 'aide', [1], '08:30', 15),
  thursdayObservation: slot(null, 'aide', [4], '08:30', 15),
};
export type SlotName = keyof typeof SLOTS;
