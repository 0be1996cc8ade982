import type { SkillArea } from './skill';

export const LIFE_SKILLS: SkillArea = {
  area: 'life_skills',
  setting: 'during daily routines',
  scoredBy: 'opportunities',
  skills: [
    {
      name: 'Washing hands',
      cues: ['wash > hand', 'complete|follow|perform > handwashing|hand washing'],
      task: 'At the sink, the student will wash and dry both hands',
      criterion: 'with 90% of the steps correct in 4 of 5 sessions',
      leadUps: [
        'At the sink, with an adult guiding the earlier steps, the student will dry both hands',
        'At the sink, with an adult starting the water and soap, the student will rub, rinse and dry both hands',
      ],
      supports: [
        'with a model and light physical guidance as needed',
        'with a gesture toward a picture of each step',
      ],
    },
    {
      name: 'Using the bathroom',
      cues: [
        'use > toilet|bathroom|restroom',
        'complete|follow|perform|improve > toileting|bathroom routine|restroom routine',
      ],
      unless: 'pass|sign',
      task: 'At scheduled times, the student will complete the bathroom routine',
      criterion: 'with 90% of the steps correct in 4 of 5 sessions',
      leadUps: [
        'Given a picture cue at scheduled times, the student will go to the bathroom with a familiar adult',
        'In the bathroom, with discreet help on the earlier steps, the student will complete the last step of the routine',
      ],
      supports: ['with a discreet prompt for each step', 'with a picture sequence posted in the bathroom'],
    },
    {
      name: 'Dressing',
      cues: [
        'put on|take off|don|doff|remove > coat|jacket|shoe|shirt|pants|clothing|clothes|sock|outerwear',
        'dress',
      ],
      unless: 'interview|work',
      task: 'At arrival or dismissal, the student will put on or take off outerwear',
      leadUps: [
        'With an adult doing the earlier steps, the student will finish the last step of the dressing task',
        'With the clothing laid out and the first step done, the student will finish the remaining steps',
      ],
      supports: [
        'with a model and light physical guidance as needed',
        'with a gesture toward a picture of each step',
      ],
    },
    {
      name: 'Grooming',
      cues: ['brush|comb > teeth|hair', 'complete|follow|perform|improve > hygiene|grooming|toothbrushing'],
      task: 'Given the supplies, the student will complete a grooming routine',
      criterion: 'with 90% of the steps correct in 4 of 5 sessions',
      leadUps: [
        'Given a picture list, the student will gather the supplies for the routine',
        'Given a model of each step, the student will complete the first half of the routine',
      ],
      supports: ['with a model and a spoken cue for each step', 'with a picture checklist'],
    },
    {
      name: 'Eating with utensils',
      cues: [
        'use|eat|scoop|feed|self feed > spoon|fork|eating utensil|utensils',
        'self feed',
        'feed > self|himself|herself',
      ],
      unless: 'self monitoring|self talk|self check|self regulation|writing|self advocacy|measuring',
      task: 'At a meal or snack, the student will eat with a utensil',
      leadUps: [
        'Given a utensil that an adult has loaded, the student will bring it to the mouth',
        'Given food that stays on the utensil easily, the student will load it and take a bite',
      ],
      supports: ['with a nonslip dish and hand-under-hand guidance as needed', 'with a gesture cue'],
    },
    {
      name: 'Preparing food',
      cues: ['prepare|make|cook > snack|meal|recipe|sandwich|lunch|food|breakfast', 'follow > recipe'],
      unless: 'choice|request',
      task: 'Given a recipe, the student will prepare a simple snack or meal',
      criterion: 'with 90% of the steps correct in 4 of 5 sessions',
      leadUps: [
        'Given a picture recipe, the student will gather the ingredients and tools',
        'Given a picture recipe with the first steps done, the student will complete the remaining steps safely',
      ],
      supports: ['with a model of each step', 'with a gesture toward the next step as needed'],
    },
    {
      name: 'Following a schedule or routine',
      cues: [
        'follow|use|check|complete > visual schedule|picture schedule|daily schedule|morning routine|arrival routine|dismissal routine|classroom routine|activity schedule|written schedule',
      ],
      unless: 'bus',
      task: 'Given a daily schedule, the student will follow it from one step to the next',
      leadUps: [
        'When handed a card for the next step, the student will go to the matching place or activity',
        'Given a first-then board, the student will complete both steps in order',
      ],
      supports: ['with an adult modeling each step', 'with a gesture toward the next step as needed'],
    },
    {
      name: 'Turning in assignments',
      cues: [
        'turn in|submit|hand in|complete|return > homework|assignment|classwork',
        'have|reduce|decrease > missing assignment|late assignment|missing work',
        'record|write|use|track > planner|agenda|due date',
      ],
      task: 'Given the week’s assignments, the student will turn them in on time',
      leadUps: [
        'At the end of each class, with an adult checking, the student will record what is due and when',
        'Given a daily check-in, the student will name what is due next and the step needed to finish it',
      ],
      supports: ['with a daily check-in and check-out', 'with a weekly review of due dates'],
    },
    {
      name: 'Organizing materials',
      cues: [
        'organize|pack|unpack|bring|keep|maintain|gather|arrive > backpack|binder|folder|materials|locker|supplies|belongings',
      ],
      task: 'At the start or end of class, the student will gather the materials needed',
      leadUps: [
        'Given a labeled place for each item and a model, the student will put each item in its place',
        'Given a short list and an adult alongside, the student will find and check off each item',
      ],
      supports: [
        'with an adult going through each item alongside',
        'with color-coded labels and one spot check',
      ],
    },
    {
      name: 'Giving personal information',
      cues: [
        'state|say|recite|provide|give|tell|write > address|phone number|personal information|emergency contact',
      ],
      unless: 'application',
      task: 'When asked by a trusted adult, the student will give personal information',
      leadUps: [
        'Given three choices, the student will pick out their own information',
        'Given an ID card to refer to{mode}, the student will give one piece of information when asked',
      ],
      supports: ['with a model to repeat in short parts', 'with the first word or digit given'],
    },
    {
      name: 'Community safety',
      cues: [
        'identify|read|recognize|respond to|follow|explain|match > safety sign|community sign|survival sign|survival word|safety symbol',
        'cross > street|crosswalk|intersection|parking lot',
        'demonstrate|follow|improve > pedestrian|community safety',
      ],
      task: 'During a supervised outing, the student will respond safely to signs and signals',
      leadUps: [
        'Given photographs of signs and signals, the student will match each to the safe action',
        'On a practice route at school, the student will show the safe action at each sign or signal',
      ],
      supports: [
        'with an adult alongside modeling each safe action',
        'after previewing photographs of the route',
      ],
    },
    {
      name: 'Making a purchase',
      cues: [
        'purchase|buy|shop',
        'pay > pay for|cashier',
        'make|complete > purchase',
        'use > next dollar|dollar up|debit card',
      ],
      unless: 'attention',
      task: 'In a store, the student will choose an item and pay for it',
      criterion: 'with 90% of the steps correct in 4 of 5 sessions',
      leadUps: [
        'Given price tags and a set amount of money{mode}, the student will tell whether there is enough',
        'In a practice store, the student will pay for one item and wait for the receipt',
      ],
      supports: ['after a rehearsal and with an adult cueing each step', 'with a pocket card of the steps'],
    },
  ],
};
