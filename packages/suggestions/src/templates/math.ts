import type { SkillArea } from './skill';

const SOLVE = 'solve|compute|calculate|complete|answer|find|perform|improve|increase';
const NAME = 'name|identify|label|recognize|read|point to|match';

export const MATH: SkillArea = {
  area: 'math',
  setting: 'during math instruction',
  scoredBy: 'accuracy',
  skills: [
    {
      name: 'Word problems',
      cues: [`${SOLVE}|represent > word problem|story problem|real world problem|math problem solving`],
      task: 'Given word problems, the student will write an equation for each and solve it',
      leadUps: [
        'Given a one-step word problem read aloud, the student will tell what is known and what is asked',
        'Given a one-step word problem and a diagram to fill in, the student will show the problem and choose the operation',
      ],
      supports: [
        'with a diagram of the problem type and a worked example',
        'with a checklist of problem-solving steps',
      ],
    },
    {
      name: 'Operations with fractions',
      cues: [
        'add|subtract|multiply|divide > fraction|mixed number',
        `${SOLVE} > fraction|mixed number > problem|addition|subtraction|multiplication|division`,
      ],
      task: 'Given problems with fractions, the student will solve each one',
      leadUps: [
        'Given fraction strips and a written problem, the student will build a model of each fraction in it',
        'Given fraction problems with a picture model for each, the student will use the model to find the answer',
      ],
      supports: ['with fraction strips and a worked example', 'with a card listing the steps'],
    },
    {
      name: 'Understanding and comparing fractions',
      cues: [`${NAME}|compare|order|represent|write|generate|simplify|place > fraction`],
      task: 'Given fractions, the student will name and compare them',
      leadUps: [
        'Given shapes divided into parts, the student will tell which show equal parts',
        {
          step: 'Given shaded models, the student will write the fraction that each shows',
          unless: 'identify|name|write|match|label|recognize',
        },
      ],
      supports: ['with fraction strips and a worked example', 'with a picture model of each fraction'],
    },
    {
      name: 'Decimals, percents and ratios',
      cues: [
        `${SOLVE}|add|subtract|multiply|divide|compare|convert|round|order > decimal|percent|percentage|ratio|proportion|unit rate`,
      ],
      task: 'Given problems with decimals, percents or ratios, the student will solve each one',
      leadUps: [
        'Given a grid or table that models each problem, the student will write the numbers that it shows',
        'Given problems that are already set up, the student will finish the remaining steps',
      ],
      supports: ['with a visual model and a worked example', 'with a card listing the steps'],
    },
    {
      name: 'Solving equations',
      cues: ['solve|evaluate|simplify > variable|algebraic|linear equation|step equation|inequality|algebra'],
      unless: 'addition equation|subtraction equation',
      task: 'Given equations with one variable, the student will solve each one and check the answer',
      leadUps: [
        'Given a worked example with its steps out of order, the student will put the steps in order',
        'Given problems with the first step done, the student will finish the remaining steps',
      ],
      supports: ['with a worked example beside each problem', 'with a card listing the steps'],
    },
    {
      name: 'Math fact fluency',
      cues: [
        `${SOLVE}|write|recall|state|say|demonstrate > math fact|addition fact|subtraction fact|multiplication fact|division fact|basic fact|fact fluency|digit _ minute|times table`,
      ],
      task: 'Given a sheet of {operation} facts, the student will write the answers',
      criterion: 'at 30 digits correct per minute on 3 consecutive probes',
      leadUps: [
        'Given one set of related {operation} facts and a visual model, the student will give each answer',
        'Given flash cards that mix a few new {operation} facts with known ones, the student will give each answer',
      ],
      supports: [
        'after a strategy review and a cover-copy-compare warm-up',
        'after a brief flash card warm-up',
      ],
    },
    {
      name: 'Adding and subtracting with regrouping',
      cues: [
        'add|subtract > regroup|two digit|three digit|multi digit|multidigit|double digit|2 digit|3 digit|4 digit|within 100|within 1000|within 1 000',
        `${SOLVE} > addition|subtraction > regroup|two digit|three digit|multi digit|multidigit|double digit|2 digit|3 digit|4 digit`,
      ],
      unless: 'multiplication|division|multiply|divide',
      task: 'Given multi-digit {operation} problems, the student will solve each one',
      leadUps: [
        'Given base-ten blocks and a two-digit number, the student will show the number as tens and ones',
        'Given base-ten blocks and two-digit {operation} problems that need no regrouping, the student will model and solve each one',
      ],
      supports: ['with base-ten blocks and a worked example', 'with grid paper and a card listing the steps'],
    },
    {
      name: 'Adding and subtracting small numbers',
      cues: [
        'add|subtract > within|sum|single digit|one digit|numbers|up to',
        `${SOLVE} > addition|subtraction|sum`,
      ],
      unless: 'multiplication|division|multiply|divide|integer|negative|polynomial|money|matrix',
      task: 'Given {operation} problems, the student will solve each one',
      leadUps: [
        'Given objects and a spoken {operation} story within 5, the student will act it out and tell how many',
        {
          step: 'Given written {operation} problems within 5 with pictures, the student will solve each one',
          unless: 'within 5|to 5',
        },
      ],
      supports: ['with a ten frame, objects to move and a worked example', 'with a number line'],
    },
    {
      name: 'Multiplying',
      cues: ['multiply > digit|number|factor', `${SOLVE} > multiplication|the product`],
      unless: 'integer|polynomial|binomial',
      task: 'Given {operation} problems, the student will solve each one',
      leadUps: [
        'Given pictures of equal groups or arrays, the student will write the matching multiplication equation',
        'Given a multiplication chart and one-digit problems, the student will find each product',
      ],
      supports: ['with an area model and a worked example', 'with a card listing the steps'],
    },
    {
      name: 'Dividing',
      cues: ['divide > digit|divisor|dividend|remainder|whole number', `${SOLVE} > division|quotient`],
      unless: 'integer|polynomial',
      task: 'Given division problems, the student will solve each one',
      leadUps: [
        'Given objects to share into equal groups, the student will write the matching division equation',
        'Given a multiplication chart and division problems with no remainder, the student will find each quotient',
      ],
      supports: [
        'with a multiplication chart and a worked example',
        'with grid paper and a card listing the steps',
      ],
    },
    {
      name: 'Place value',
      cues: [
        `${NAME}|state|write|represent|determine|demonstrate|show|tell > place value|tens and ones|expanded form|value of _ digit|hundreds tens`,
      ],
      task: 'Given multi-digit numbers, the student will tell the value of each digit',
      leadUps: [
        'Given a set of objects, the student will group them into tens and ones',
        'Given a two-digit number and base-ten blocks, the student will build the number and name its tens and ones',
      ],
      supports: ['with base-ten blocks and a worked example', 'with a labeled chart of the places'],
    },
    {
      name: 'Counting money',
      cues: [
        `count|${NAME}|add|determine|calculate|find|make|state > coin|bills|money|dollar amount|correct change`,
      ],
      task: 'Given a set of coins and bills, the student will tell the total value',
      leadUps: [
        'Given real money and a labeled sample of each piece, the student will match each piece to its sample',
        {
          step: 'Given a set of coins or bills of one kind, the student will count to find the total',
          unless: 'identify|name|match|recognize|label',
        },
      ],
      supports: ['with a chart of values and a modeled example', 'with the money sorted by value first'],
    },
    {
      name: 'Telling time',
      cues: [
        'tell > time to|time on|time using|time from|clock|time with',
        `${NAME}|state|write|determine|calculate > clock|elapsed time|time shown|time to the`,
      ],
      task: 'Given a clock, the student will tell the time',
      leadUps: [
        'Given a clock, the student will point to what shows the hour and what shows the minutes',
        {
          step: 'Given clocks set to the hour, the student will tell the time',
          unless: 'to the hour|nearest hour',
        },
      ],
      supports: [
        'with a practice clock that has its hours and minutes labeled',
        'with a reminder to read the hour first',
      ],
    },
    {
      name: 'Measuring length',
      cues: ['measure > length|inch|centimeter|ruler|height'],
      task: 'Given a ruler and objects, the student will measure the length of each',
      leadUps: [
        'Given two objects, the student will line up their ends and tell which is longer',
        'Given a ruler and an object, the student will line up the object with zero and point to where it ends',
      ],
      supports: [
        'with the zero mark highlighted and one measurement modeled',
        'with a picture card of the steps',
      ],
    },
    {
      name: 'Area, perimeter and volume',
      cues: [`${SOLVE}|determine > perimeter|area of|surface area|volume of`],
      task: 'Given figures with labeled sides, the student will find the measurement asked for',
      leadUps: [
        'Given a rectangle on grid paper, the student will count units to find its size',
        'Given a labeled figure and its formula, the student will put the measurements into the formula',
      ],
      supports: ['with a color-coded figure and a worked example', 'with a formula sheet'],
    },
    {
      name: 'Reading graphs',
      cues: [
        'read|interpret|answer|analyze > bar graph|line graph|picture graph|pictograph|line plot|graphs',
      ],
      task: 'Given a graph, the student will answer questions about its data',
      leadUps: [
        'Given a graph, the student will point to its title, labels and scale',
        'Given a graph with three values, the student will tell which is greatest and which is least',
      ],
      supports: [
        'with the labels highlighted and one question modeled',
        'with a straightedge and a card of key terms',
      ],
    },
    {
      name: 'Comparing numbers',
      cues: ['compare|order > number|numeral|quantity|sets'],
      unless: 'fraction|integer|rational',
      task: 'Given pairs of numbers, the student will tell which is greater',
      leadUps: [
        'Given two sets of objects, the student will show which has more',
        'Given two small numbers with a picture of each amount, the student will show which is greater',
      ],
      supports: ['with objects to build each amount and a worked example', 'with a number line'],
    },
    {
      name: 'Naming numerals',
      cues: [`${NAME} > numeral|numbers 0|numbers 1|numbers to|numbers from|numbers up|numbers through`],
      task: 'Shown numerals in random order, the student will name each one',
      leadUps: [
        'Given three numeral cards, the student will point to the one that an adult names',
        'Shown a small set of numerals already taught, the student will name each one',
      ],
      supports: ['after hearing each numeral named and repeating it', 'with a number path to look at'],
    },
    {
      name: 'Counting',
      cues: [
        'count > object|item|count to|count by|count from|count up to|set|how many|forward|correspondence',
        'rote count|skip count',
        'demonstrate|use > one to one correspondence|1 1 correspondence',
      ],
      unless: 'calm|breath|syllable|calorie',
      task: 'Given a set of objects, the student will count them and tell how many',
      leadUps: [
        'Given an adult counting alongside, the student will say the first numbers of the count in order',
        {
          step: 'Given up to 5 objects in a row, the student will touch each one while counting',
          unless: 'rote|skip|by|to 5|to 3|from',
        },
      ],
      supports: ['after counting together with an adult once', 'with a number chart to follow'],
    },
  ],
};
