import type { StaffRole } from './timetable';

interface CommentStory {
  /** A first name, and the title of one of that student's goals. */
  student: string;
  goal: string;
  by: StaffRole;
  quarter: 'finished' | 'current';
  text: string;
}

/** In date order. They give no figures, since the scores depend on the day that the demo starts. */
export const COMMENTS: CommentStory[] = [
  {
    student: 'Sam',
    goal: 'Complete sentences',
    by: 'ot',
    quarter: 'finished',
    text: 'Sam’s hand tires after a few lines, and his punctuation slips when it does. A pencil grip and a short stretch help.',
  },
  {
    student: 'Linh',
    goal: 'Wh- questions',
    by: 'slp',
    quarter: 'finished',
    text: 'Linh is most confident with “who” and “what” questions. Asking them during a bedtime story is good practice.',
  },
  {
    student: 'Mateo',
    goal: 'Letter formation',
    by: 'ot',
    quarter: 'finished',
    text: 'Mateo does best when a dot shows him where each letter starts.',
  },
  {
    student: 'Theo',
    goal: 'Time on task',
    by: 'aide',
    quarter: 'finished',
    text: 'Theo settles to work sooner when he can see the timer from his desk.',
  },
  {
    student: 'Sam',
    goal: 'Keyboarding',
    by: 'ot',
    quarter: 'current',
    text: 'Sam enjoys typing. Five minutes a day at home, with both hands on the home row, would help.',
  },
  {
    student: 'Zoë',
    goal: 'Saying /r/',
    by: 'slp',
    quarter: 'current',
    text: 'Zoë uses a mirror to check where her tongue is, and has begun to correct herself.',
  },
  {
    student: 'DeShawn',
    goal: 'Taking turns',
    by: 'aide',
    quarter: 'current',
    text: 'Waiting is easier for DeShawn in games with one partner than in a larger group.',
  },
];
