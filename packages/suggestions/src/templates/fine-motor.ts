import type { SkillArea } from './skill';

export const FINE_MOTOR: SkillArea = {
  area: 'fine_motor',
  setting: 'during classroom activities',
  scoredBy: 'opportunities',
  skills: [
    {
      name: 'Writing one’s name',
      cues: [
        'write|print|trace|copy|sign > first name|last name|own name|his name|her name|their name|student name|full name',
      ],
      task: 'Given paper and a pencil, the student will write their first name',
      leadUps: [
        'Given a model and large letters to trace, the student will trace the first letter of their name',
        {
          step: 'Given a model and a box for each letter, the student will copy the letters of their name',
          unless: 'trace',
        },
      ],
      supports: ['with starting dots and a demonstration of each letter', 'with a name card to look at'],
    },
    {
      name: 'Spacing, size and alignment',
      cues: [
        'write|copy|print|use|maintain|demonstrate|improve > spacing|space between|letter size|sizing|alignment|line placement|on the line|within the lines|legible|legibly|legibility|handwriting',
      ],
      task: 'Given lined paper, the student will write with even size and spacing',
      leadUps: [
        'Given paper with a highlighted writing line, the student will copy single letters so that they sit on the line',
        'Given lined paper and a model, the student will copy short words with letters of even size',
      ],
      supports: [
        'with highlighted lines and a spacing tool',
        'with a checklist for size, spacing and line use',
      ],
    },
    {
      name: 'Forming letters and numerals',
      cues: [
        'form|print|trace|copy > letter|alphabet|numeral',
        'write|improve > lowercase|uppercase|lower case|upper case|alphabet|formation|cursive',
      ],
      task: 'Given lined paper, the student will form letters with the taught strokes',
      leadUps: [
        'Given a demonstration and a tray of sand or a chalkboard, the student will imitate the strokes of each target letter or numeral',
        {
          step: 'Given starting dots and arrows, the student will trace each target letter or numeral',
          unless: 'trace',
        },
      ],
      supports: ['with starting dots and spoken stroke cues', 'with a desk strip showing the strokes'],
    },
    {
      name: 'Prewriting strokes and shapes',
      cues: [
        'copy|imitate|trace|draw > prewriting|pre writing|circle|cross|square|vertical|horizontal|shape|stroke',
      ],
      unless: 'geometry|angle|protractor|graph',
      task: 'Given a model, the student will copy lines and simple shapes',
      leadUps: [
        'Given finger paint or sand and a demonstration, the student will imitate large strokes',
        {
          step: 'Given a wide path with a start and a stop, the student will trace lines with a crayon',
          unless: 'trace',
        },
      ],
      supports: [
        'with starting dots and a demonstration of each stroke',
        'with a spoken cue for where to start',
      ],
    },
    {
      name: 'Pencil grasp',
      cues: [
        'use|hold|maintain|demonstrate|improve|grasp > tripod|quadrupod|pencil grasp|pencil grip|functional grasp|writing utensil|writing tool|pencil|crayon',
      ],
      unless: 'sharpener|bring',
      task: 'During drawing or writing, the student will hold the pencil with a functional grasp',
      leadUps: [
        'Given tongs or clothespins, the student will pick up and release small items using the thumb and fingers',
        'Given a short crayon and help placing the fingers, the student will keep that grasp while coloring a small shape',
      ],
      supports: [
        'with a molded grip and help placing the fingers',
        'with a picture cue for finger placement',
      ],
    },
    {
      name: 'Cutting with scissors',
      cues: [
        'cut|snip > scissors|line|shape|circle|square|paper|strip|curve',
        'use|improve > scissors|scissor',
      ],
      unless: 'food|knife|cut in line',
      task: 'Given scissors and paper, the student will cut along a line',
      leadUps: [
        'Given scissors and help placing the fingers, the student will open and close the blades',
        {
          step: 'Given a narrow strip of stiff paper, the student will make single snips while the other hand holds it',
          unless: 'snip',
        },
      ],
      supports: [
        'with a demonstration and an adult steadying the paper',
        'with a bold line and a thumbs-up reminder',
      ],
    },
    {
      name: 'Buttons, zippers and snaps',
      cues: [
        'button|unbutton|zip|unzip|fasten|unfasten',
        'manage|manipulate|complete|engage > fastener|button|zipper|snap',
      ],
      task: 'Given clothing with fasteners, the student will open and close them',
      leadUps: [
        'Given large {fasteners} on a dressing board, the student will finish each one after an adult starts it',
        'Given a garment laid on a table, the student will open and close its {fasteners}',
      ],
      supports: [
        'with a demonstration and an adult holding the fabric taut',
        'with a spoken cue for each step',
      ],
    },
    {
      name: 'Tying shoes',
      cues: ['tie > shoe|lace|shoelace|bow'],
      task: 'Given a shoe with laces, the student will tie a bow that holds',
      criterion: 'with 90% of the steps correct in 4 of 5 sessions',
      leadUps: [
        'Given a practice shoe with laces in two colors, the student will cross the laces and pull the first knot tight',
        'Given a practice shoe with the first knot tied, the student will make the loops and finish the bow',
      ],
      supports: [
        'with laces in two colors and a demonstration of each step',
        'with a picture card of the steps',
      ],
    },
    {
      name: 'Handling small objects',
      cues: [
        'string|lace|stack|pick up|place|manipulate|use|insert|thread > bead|peg|pincer|small object|small item|blocks|tweezers|tongs',
      ],
      unless: 'base ten|math|count',
      task: 'Given small objects, the student will pick up and place each one',
      leadUps: [
        'Given large, easy-to-hold pieces, the student will pick up each one and release it into a container',
        'Given medium-sized pieces handed over one at a time, the student will place each where it belongs',
      ],
      supports: [
        'with a demonstration and the materials held steady',
        'with a nonslip mat under the materials',
      ],
    },
    {
      name: 'Keyboarding',
      cues: [
        'type|keyboard > minute|wpm|home row|both hands|key|keyboard|copy',
        'improve|increase > typing|keyboarding',
      ],
      task: 'Given a keyboard and text to copy, the student will type the text',
      criterion: 'at 15 words per minute on 3 consecutive probes',
      leadUps: [
        'Given a keyboard and letters named one at a time, the student will find and press each key',
        'Given a list of short words, the student will type each word',
      ],
      supports: ['after a guided warm-up on the same keys', 'with a color-coded chart of the keys'],
    },
  ],
};
