import type { SkillArea } from './skill';

export const SOCIAL: SkillArea = {
  area: 'social',
  setting: 'during the school day',
  scoredBy: 'opportunities',
  skills: [
    {
      name: 'Greetings',
      cues: ['greet', 'respond to|return|initiate|use|say > greeting|hello|say hi'],
      unless: 'customer',
      task: 'When meeting a familiar person, the student will greet them',
      leadUps: [
        'When a familiar adult greets first and models a reply{mode}, the student will respond with a greeting of any kind',
        'When a familiar peer greets first{mode}, the student will return the greeting',
      ],
      supports: ['with a model just beforehand and time to respond', 'with an expectant pause'],
    },
    {
      name: 'Conversation',
      cues: [
        'maintain|stay|remain > topic|conversation',
        'engage in|participate in|have|hold|take|initiate|start > conversation|conversational',
        'make|ask > comment|follow up question > topic|conversation|peer|partner',
      ],
      task: 'During a conversation, the student will add comments or questions on the topic',
      leadUps: [
        'While talking with an adult about a favorite topic{mode}, the student will respond to a comment or question',
        'During a short, planned talk with one peer{mode}, the student will add one comment or question on the topic',
      ],
      supports: [
        'with sentence starters and a rehearsal beforehand',
        'with a cue card for commenting and asking',
      ],
    },
    {
      name: 'Taking turns and sharing',
      cues: [
        'take|wait > turn',
        'share > toy|material|item|supplies',
        'engage in|participate in|demonstrate|improve > turn taking',
      ],
      task: 'During a game with peers, the student will take turns',
      leadUps: [
        'During a quick back-and-forth game with an adult, the student will wait for and take a turn',
        'During a short game with one peer and an adult coaching, the student will wait for and take a turn',
      ],
      supports: [
        'with a turn marker and an adult naming whose turn it is',
        'after a review of the turn order',
      ],
    },
    {
      name: 'Joining peers',
      cues: ['initiate|join|invite|approach > play|peer|game|interaction|classmate', 'ask > to play|to join'],
      task: 'During free time, the student will join or invite a peer',
      criterion: 'at least 2 times per day on 4 of 5 days',
      leadUps: [
        'During a role-play with an adult{mode}, the student will show one way to join an activity',
        'During a planned activity with a familiar peer{mode}, the student will invite the peer to take part',
      ],
      supports: ['after choosing a peer and rehearsing what to do', 'with a cue card of ways to join in'],
    },
    {
      name: 'Playing with others',
      cues: [
        'play > peer|cooperatively|alongside|classmate',
        'engage in|participate in > cooperative play|parallel play|pretend play|reciprocal play|play with|associative play',
      ],
      unless: 'instrument',
      task: 'During playtime, the student will play with a peer',
      leadUps: [
        'Given a favorite toy and an adult playing nearby, the student will copy or add one play action',
        {
          step: 'Given matching sets of toys, the student will play beside a peer',
          unless: 'parallel|alongside',
        },
      ],
      supports: [
        'with an adult joining in and modeling play ideas',
        'with a familiar play routine set up in advance',
      ],
    },
    {
      name: 'Joint attention',
      cues: [
        'respond to > name',
        'demonstrate|engage in|establish|initiate|respond to|maintain|share > joint attention|shared attention',
      ],
      task: 'During play with an adult, the student will share attention to an object or event',
      leadUps: [
        'During a favorite face-to-face game, when the adult pauses{mode}, the student will signal for it to continue',
        'When a nearby adult calls and shows a favorite toy, the student will turn or move toward it',
      ],
      supports: [
        'with an animated adult close by and few distractions',
        'with a gesture and time to respond',
      ],
    },
    {
      name: 'Taking part in a group',
      cues: [
        'participate|work|contribute|cooperate|collaborate > group|circle time|morning meeting|partner|team',
        'come|join|sit > circle|rug|carpet|morning meeting',
      ],
      task: 'During a group activity, the student will take part with classmates',
      leadUps: [
        'Given a choice of where to sit, the student will join the group for one favorite part of the activity',
        'Given one clear job in a short activity with a partner, the student will carry it out',
      ],
      supports: [
        'with a preview of the activity and an adult alongside',
        'with a picture or list of what the group will do',
      ],
    },
    {
      name: 'Solving problems with peers',
      cues: [
        'resolve|solve|identify|generate|use|state|propose|negotiate > conflict|disagreement|social problem|compromise|size of the problem',
      ],
      unless: 'story|character|plot|history',
      task: 'When a disagreement arises, the student will suggest a fair solution',
      leadUps: [
        'Given a short story about a disagreement{mode}, the student will state the problem',
        'During a role-play of a disagreement{mode}, the student will offer a solution that works for both people',
      ],
      supports: ['with an adult coaching each step', 'with a card of problem-solving steps'],
    },
    {
      name: 'Understanding others’ feelings and views',
      cues: [
        'identify|describe|state|explain|interpret|recognize|take|infer|label > perspective|how others|how _ feel|others feeling|facial expression|body language|social cue|nonverbal cue|feelings of others|emotions of others|emotions in others|another person',
      ],
      unless: 'author|narrator|text|passage',
      task: 'Given a social situation, the student will tell how another person may feel and why',
      leadUps: [
        'Given a picture of a familiar situation and two choices, the student will choose how the person may feel',
        'Given a short video or story, the student will point out one clue to what a person thinks or feels',
      ],
      supports: ['with an adult pointing out the clues', 'with a guiding question'],
    },
    {
      name: 'Personal space',
      cues: [
        'maintain|respect|keep|demonstrate > personal space|personal boundary|appropriate distance|arm length',
      ],
      task: 'When near others, the student will leave a comfortable distance',
      leadUps: [
        'Given pictures of people together, the student will pick out those that show a comfortable distance',
        'During a role-play, the student will stop about an arm’s length from a partner',
      ],
      supports: [
        'with floor markers and a rehearsal beforehand',
        'with a private signal agreed on in advance',
      ],
    },
  ],
};
