import type { StudentStory } from './story';

export const FIFTH_GRADE_STORIES: StudentStory[] = [
  {
    firstName: 'Renée',
    lastInitial: 'D',
    grade: '5',
    externalId: '198146',
    ieps: [
      {
        startedDaysAgo: 225,
        goals: [
          {
            title: 'Writing a paragraph',
            text: 'Given a prompt and a planner, Renée will write a paragraph with a **topic sentence, three details and a closing** (3 on the 4-point rubric) in 3 samples in a row.',
            area: 'writing',
            measure: 'rating_1_4',
            baseline: 1,
            target: 3,
            course: 'flat',
            instructions:
              '1: a list of ideas. 2: a topic and one detail. 3: all parts. 4: all parts, with linking words.',
            minutes: 30,
            notes: ['Planned well but ran out of time.', 'Dictated her first draft.'],
          },
          {
            title: 'Comparing fractions',
            text: 'Given a number line and 20 pairs of fractions with **unlike denominators**, Renée will compare them with 85% accuracy on 3 probes in a row.',
            area: 'math',
            measure: 'percent',
            baseline: 25,
            target: 85,
            course: 'improving',
            minutes: 30,
            notes: ['Used one half as a benchmark.', 'Explained her thinking to a partner.'],
          },
          {
            title: 'Staying on topic',
            text: 'In a 5-minute conversation with a peer, Renée will make **at least 4** comments or questions *on the peer’s topic* in 3 sessions in a row.',
            area: 'speech',
            measure: 'frequency',
            baseline: 1,
            target: 4,
            course: 'met',
            recordedBy: 'slp',
            minutes: 20,
            notes: ['Asked a follow-up question about soccer.'],
          },
        ],
      },
    ],
  },
  {
    firstName: 'Oliver',
    lastInitial: 'T',
    grade: '5',
    externalId: '198520',
    note: 'Moved out of the district. Records were sent to his new school.',
    ieps: [
      {
        startedDaysAgo: 390,
        archivedDaysAgo: 45,
        goals: [
          {
            title: 'Making inferences',
            text: 'After reading a grade-level passage, Oliver will answer **inference questions**, *citing the text*, with 80% accuracy on 3 probes in a row.',
            area: 'reading',
            measure: 'trials',
            attempts: 10,
            baseline: 40,
            target: 80,
            course: 'met',
            minutes: 30,
            notes: ['Highlighted his evidence.'],
          },
          {
            title: 'Turning in work',
            text: 'Using his planner, Oliver will **turn in 90%** of the week’s assignments on time for 3 weeks in a row.',
            area: 'life_skills',
            measure: 'percent',
            baseline: 45,
            target: 90,
            course: 'met',
            minutes: 10,
            notes: ['Checked his planner before leaving.'],
          },
        ],
      },
    ],
  },
];
