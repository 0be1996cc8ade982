import type { SkillArea } from './skill';

export const GROSS_MOTOR: SkillArea = {
  area: 'gross_motor',
  setting: 'during movement activities',
  scoredBy: 'opportunities',
  skills: [
    {
      name: 'Stairs',
      cues: [
        'ascend|descend|climb|walk|go|negotiate|navigate > stair|staircase|flight|up _ steps|down _ steps',
      ],
      task: 'Given a flight of stairs, the student will walk up and down safely',
      leadUps: [
        'Given a low step, a handrail and an adult guarding, the student will step up and down',
        'Given three stairs, a handrail and an adult guarding, the student will go up and down with both feet on each stair',
      ],
      supports: [
        'with an adult guarding closely and cueing each step',
        'with markers showing where each foot goes',
      ],
    },
    {
      name: 'Standing balance',
      cues: [
        'stand|balance|maintain > one foot|one leg|single leg|each foot|each leg|single limb|standing balance',
      ],
      task: 'Given a clear, level space, the student will balance on one foot',
      criterion: 'for 10 seconds in 4 of 5 sessions',
      leadUps: [
        'Given a stable support to hold, the student will shift weight and lift one foot',
        'Given a low block, the student will stand steadily with one foot resting on it',
      ],
      supports: ['with light fingertip support available', 'with a spot on the wall to look at'],
    },
    {
      name: 'Walking a line or beam',
      cues: ['walk > beam|heel to toe|tandem|taped line'],
      task: 'Given a line or low beam, the student will walk its length without stepping off',
      leadUps: [
        'Given a path 12 inches wide marked on the floor, the student will walk its length without stepping out',
        'Given a path 6 inches wide marked on the floor, the student will walk its length without stepping out',
      ],
      supports: ['with one hand held', 'with an adult alongside and a target to look at'],
    },
    {
      name: 'Jumping and hopping',
      cues: ['jump|hop'],
      unless: 'rope|jack|pool|trampoline',
      task: 'Given a clear, level space, the student will jump forward and land on both feet',
      leadUps: [
        'Given a demonstration and both hands held, the student will bend the knees and push up off the floor',
        'Given a floor marker, the student will jump in place and land steadily',
      ],
      supports: ['with a demonstration and hand support as needed', 'with floor markers and a spoken count'],
    },
    {
      name: 'Galloping and skipping',
      cues: ['gallop|skip', 'perform|demonstrate > locomotor'],
      unless: 'count|class|school|question|problem|line',
      task: 'Given an open space, the student will move across it in the pattern shown',
      leadUps: [
        'Given a slow demonstration and floor markers, the student will step through the pattern at a walk',
        'Given a partner moving alongside, the student will repeat the pattern three times in a row',
      ],
      supports: ['with a partner modeling alongside and a spoken rhythm', 'after one demonstration'],
    },
    {
      name: 'Catching',
      cues: ['catch > ball|beanbag|bean bag|toss'],
      task: 'Given a ball tossed from a short distance, the student will catch it',
      leadUps: [
        'While seated, given a large ball rolled from close by, the student will stop it with both hands',
        'Given a balloon or scarf tossed from close by, the student will catch it',
      ],
      supports: ['with a slow toss and a cue to get both hands ready', 'with a “ready” cue before each toss'],
    },
    {
      name: 'Throwing',
      cues: ['throw|toss > ball|beanbag|bean bag|overhand|underhand|target'],
      task: 'Given a ball and a target, the student will throw the ball to the target',
      leadUps: [
        'Given a beanbag and a large target within a step or two, the student will throw toward it',
        'Given a demonstration and a large target nearby, the student will hit it with a throw',
      ],
      supports: ['with a demonstration and floor markers for position', 'with a cue to look at the target'],
    },
    {
      name: 'Kicking',
      cues: ['kick > ball'],
      task: 'Given a ball, the student will kick it toward a target',
      leadUps: [
        'Given a large, still ball and a hand to hold, the student will push it forward with one foot',
        'Given a still ball and a wide goal nearby, the student will kick the ball forward',
      ],
      supports: ['with a demonstration and a marker for the standing foot', 'with a cue to watch the ball'],
    },
    {
      name: 'Sitting posture',
      cues: ['sit|maintain|demonstrate > upright|posture|postural|trunk control|head control|unsupported'],
      task: 'During a seated activity, the student will sit upright',
      criterion: 'for 10 minutes in 4 of 5 sessions',
      leadUps: [
        'Given supportive seating and help getting positioned, the student will stay upright for a brief favorite activity',
        'Given supportive seating, the student will reach for an item and return to upright',
      ],
      supports: [
        'with help getting positioned and a touch cue as needed',
        'with a visual reminder to check position',
      ],
    },
    {
      name: 'Standing up and transferring',
      cues: [
        'transfer|transition|move|rise|get up|stand up > sit to stand|sitting to standing|floor to stand|from the floor|half kneel|wheelchair|chair to',
        'complete|perform > pivot transfer|wheelchair transfer|sit to stand|floor to stand',
      ],
      task: 'Given a stable surface, the student will move safely from one position to the other',
      leadUps: [
        'Given an adult guarding and a cue for each step, the student will get hands and feet into position for the move',
        'Given an adult’s help to begin, the student will finish the move and settle steadily',
      ],
      supports: ['with an adult guarding closely and cueing each step', 'after reviewing the steps aloud'],
    },
    {
      name: 'Moving around school',
      cues: [
        'walk|ambulate|propel|self propel|drive|maneuver > feet|walker|gait trainer|wheelchair|uneven|obstacle|crutch',
      ],
      unless: 'quietly|voice|in line|to self',
      task: 'During the school day, the student will travel safely between rooms',
      leadUps: [
        'Given a short, clear, level path and an adult alongside, the student will travel to a chosen spot',
        'Given a quiet hallway, the student will travel to a nearby room, stopping and turning safely',
      ],
      supports: [
        'with an adult alongside and rest breaks as needed',
        'with the route previewed and clear of crowds',
      ],
    },
  ],
};
