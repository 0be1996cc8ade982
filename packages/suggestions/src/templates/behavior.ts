import type { SkillArea } from './skill';

const LESS = 'reduce|decrease|refrain from|have|exhibit|display|engage in|limit|demonstrate no|not';

export const BEHAVIOR: SkillArea = {
  area: 'behavior',
  setting: 'during the school day',
  scoredBy: 'opportunities',
  skills: [
    {
      name: 'Asking for a break',
      cues: ['request|ask|use|take > a break|break card'],
      unless: 'movement break',
      task: 'When a task becomes hard, the student will ask for a break',
      leadUps: [
        'During a calm role-play{mode}, the student will ask for a break after a model',
        'During an easy task, when an adult offers a break{mode}, the student will ask for it and return when it ends',
      ],
      supports: [
        'with a prompt at the first sign of stress',
        'after a review of how to ask at the start of the task',
      ],
    },
    {
      name: 'Asking for help',
      cues: [
        'request|ask|seek > help|assistance|clarification',
        'raise > hand to ask|hand to request > help|assistance',
      ],
      unless: 'accommodation',
      task: 'When a task is unclear or too hard, the student will ask for help',
      leadUps: [
        'During a role-play{mode}, the student will ask for help after a model',
        'Given a familiar task with something missing{mode}, the student will ask an adult for help',
      ],
      supports: [
        'with a help card in view and a model of what to ask',
        'with an expectant pause from a nearby adult',
      ],
    },
    {
      name: 'Raising a hand and waiting',
      cues: [
        'raise > hand',
        'call out|blurt|interrupt|shout out',
        `${LESS} > call out|blurt|interrupt|interruption|talk out|shout out|callout`,
      ],
      task: 'During group instruction, the student will raise a hand and wait to be called on',
      leadUps: [
        'During a role-play, the student will raise a hand and wait before speaking',
        'During a short small-group lesson with a visual cue, the student will raise a hand and wait before speaking',
      ],
      supports: [
        'with the expectation rehearsed first and praise each time for waiting',
        'with a self-monitoring tally',
      ],
    },
    {
      name: 'Staying in the area',
      cues: [
        'remain|stay > seat|seated|area|classroom|with the group',
        'leave > seat|area|classroom|room',
        'elope',
        `${LESS} > elope|elopement|out of seat|leave _ seat|leave _ area|leave _ room|leave _ classroom|run away`,
      ],
      task: 'During class activities, the student will stay in the assigned area',
      criterion: 'in 90% of observed intervals for 5 consecutive days',
      leadUps: [
        'During a short favorite activity in a clearly marked space, the student will stay until a timer sounds',
        'During a short work task{mode}, the student will stay in the area or ask to leave it',
      ],
      supports: [
        'with a clearly marked space and frequent praise for staying',
        'with a visual timer showing the next break',
      ],
    },
    {
      name: 'Keeping a safe body',
      cues: [
        'keep > hands to|hands and feet|safe body|safe hands|body safe',
        'use|maintain|demonstrate > safe body|safe hands',
        `${LESS} > aggression|aggressive|hitting|kicking|biting|pushing|throwing|property destruction`,
      ],
      task: 'During the school day, the student will keep hands, feet and objects safe',
      criterion: 'with no more than 1 incident per day for 10 consecutive days',
      leadUps: [
        'During a calm role-play, the student will show a safe way to get space, help or attention',
        'During a short structured activity beside an adult, the student will keep hands, feet and objects safe',
      ],
      supports: [
        'with a safe alternative rehearsed beforehand and prompted at early signs of stress',
        'with scheduled check-ins and a cue card of safe choices',
      ],
    },
    {
      name: 'Using calming strategies',
      cues: [
        'use|choose|select|apply|utilize|implement|demonstrate|practice|identify|employ > coping|calming|calm down|self regulation|regulation strategy|deep breath|sensory strategy|relaxation',
        'calm|self regulate|regulate',
        `${LESS} > tantrum|outburst|meltdown`,
      ],
      task: 'When upset, the student will use a calming strategy',
      leadUps: [
        'When calm and given a model, the student will practice a calming strategy',
        'Given a short story about a hard moment{mode}, the student will choose a strategy that would help',
      ],
      supports: [
        'with an adult offering two calming choices and joining in',
        'with a visual menu of strategies in reach',
      ],
    },
    {
      name: 'Naming feelings',
      cues: [
        'identify|name|label|express|state|communicate|rate|describe > feeling|emotion|emotional state|zone',
      ],
      unless: 'others|peer|character|another|facial|time zone',
      task: 'During a check-in, the student will name their own feeling',
      leadUps: [
        'Given pictures of familiar feelings, the student will point to the one that an adult names',
        'Given a short story about a familiar event{mode}, the student will tell how it would feel',
      ],
      supports: ['with an adult describing body clues and offering two choices', 'with a feelings chart'],
    },
    {
      name: 'Starting work',
      cues: ['begin|start|initiate > task|work|assignment|classwork'],
      task: 'Given an assignment, the student will begin it promptly',
      leadUps: [
        'Given a short, familiar task with the first item done together, the student will begin the next item',
        'Given a choice of two tasks, the student will pick one and begin its first step',
      ],
      supports: [
        'with the first step modeled and a first-then card',
        'with the first step highlighted and a timer in view',
      ],
    },
    {
      name: 'Staying on task',
      cues: [
        'remain|stay|be|increase|improve|demonstrate > on task|engaged|focused|attention to',
        'attend to|sustain|maintain > task|attention|focus|instruction|lesson',
        'keep working|work independently|work for',
        `${LESS} > off task`,
      ],
      unless: 'eye contact|joint attention',
      task: 'During independent work, the student will stay on task',
      criterion: 'for 10 minutes in 4 of 5 observations',
      leadUps: [
        'Given a brief, familiar task with a clear end, the student will keep working until it is done',
        'Given a task split into short parts, the student will finish one part before pausing',
      ],
      supports: [
        'with the work split into short parts and a check-in after each',
        'with a self-monitoring card',
      ],
    },
    {
      name: 'Following adult directions',
      cues: [
        'follow|comply > direction|directive|request|instruction',
        `${LESS} > refusal|noncompliance|non compliance`,
      ],
      unless: 'recipe|written|job|supervisor|map|gps|concept',
      task: 'Given a direction from an adult, the student will begin to follow it',
      criterion: 'within 30 seconds in 4 of 5 observations',
      leadUps: [
        'During a favorite activity, given a simple direction, the student will begin to follow it',
        'Given a direction with a choice of two ways to do it, the student will choose one and begin',
      ],
      supports: [
        'with a first-then card and praise for getting started',
        'with advance notice and time to respond',
      ],
    },
    {
      name: 'Changing activities',
      cues: [
        'transition|move|switch > activity|task|between class|preferred|nonpreferred',
        'accept|tolerate|adjust to > change in|changes to|schedule change|unexpected change',
      ],
      task: 'When an activity ends, the student will move to the next one',
      leadUps: [
        'Given advance notice and a picture of what is next, the student will move from one favorite activity to another',
        'Given advance notice and an item to carry, the student will move from a favorite activity to a neutral one',
      ],
      supports: ['with a countdown, a first-then card and an adult alongside', 'with a two-minute notice'],
    },
    {
      name: 'Accepting feedback or “no”',
      cues: [
        'accept|respond to|tolerate > feedback|correction|told no|criticism|redirection|losing|no for an answer|accept no|accept the answer|denied',
      ],
      unless: 'supervisor|job|employer',
      task: 'When given feedback or a limit, the student will respond calmly',
      leadUps: [
        'Given examples of responses to disappointing news, the student will pick out the calm ones',
        'During a role-play of a small disappointment{mode}, the student will give a calm response',
      ],
      supports: ['after rehearsing a calm response that day', 'with a private cue and time to think'],
    },
  ],
};
