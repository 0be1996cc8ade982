import type { SkillArea } from './skill';

export const TRANSITION: SkillArea = {
  area: 'transition',
  setting: 'at school or in the community',
  scoredBy: 'opportunities',
  skills: [
    {
      name: 'Exploring careers',
      cues: [
        'research|explore|identify|list|compare|describe|name|investigate > career|occupation|jobs of interest|job option|job interest',
        'complete > interest inventory|career assessment|job shadow',
      ],
      task: 'Given career resources, the student will describe a career’s duties and training',
      leadUps: [
        'Given pictures or descriptions of jobs, the student will sort them by personal interest',
        'Given a profile of one career, the student will find its main duties and the training it needs',
      ],
      supports: ['with a guided worksheet and one example done together', 'with a list of reliable sources'],
    },
    {
      name: 'Planning for college or training',
      cues: [
        'research|explore|identify|list|compare|describe|contact|visit|apply > college|postsecondary|post secondary|training program|trade school|financial aid',
      ],
      unless: 'accommodation',
      task: 'Given information on programs after high school, the student will compare their requirements',
      leadUps: [
        'Given a list of questions{mode}, the student will state what matters most in a program',
        'Given one program’s website, the student will find its cost, entry requirements and disability services contact',
      ],
      supports: [
        'with a comparison chart and one example done together',
        'with a checklist and a weekly check-in',
      ],
    },
    {
      name: 'Applications and résumés',
      cues: [
        'complete|fill out|create|write|prepare|develop|submit|update > application|resume|r sum|cover letter',
      ],
      unless: 'math|problem',
      task: 'Given a job application, the student will complete every section',
      leadUps: [
        'Given a form and a personal data sheet, the student will copy contact details into the right fields',
        'Given a completed sample, the student will list their own education, experience and references',
      ],
      supports: [
        'with a completed sample and feedback on each section',
        'with a checklist for a final review',
      ],
    },
    {
      name: 'Job interviews',
      cues: ['answer|participate in|complete|respond to|demonstrate|practice > interview'],
      task: 'During a mock interview, the student will answer common questions',
      leadUps: [
        'Given recorded interview answers, the student will pick out the stronger answer of each pair',
        'Given common questions in advance and notes{mode}, the student will answer each for a familiar adult',
      ],
      supports: ['after watching a model and rehearsing with feedback', 'with a note card of key points'],
    },
    {
      name: 'Speaking up for accommodations',
      cues: [
        'request|ask|explain|describe|identify|state|name|list|advocate|communicate > accommodation|extended time|disability|learning need',
        'self advocate|advocate',
        'improve|demonstrate|use > self advocacy',
      ],
      task: 'When an accommodation is needed, the student will ask for it',
      leadUps: [
        'Given a list of their own accommodations, the student will match each to a time when it helps',
        'During a role-play{mode}, the student will name an accommodation and ask for it',
      ],
      supports: ['with a script rehearsed beforehand', 'with a personal accommodations card'],
    },
    {
      name: 'Taking part in IEP meetings',
      cues: [
        'lead|participate in|present|attend|share|contribute > iep meeting|transition meeting|planning meeting',
      ],
      task: 'At an IEP meeting or rehearsal, the student will share their strengths, needs and goals',
      leadUps: [
        'Given a planning form{mode}, the student will list their strengths, needs and interests',
        'During a rehearsal with one adult{mode}, the student will present one strength and one goal',
      ],
      supports: [
        'with a script and an adult presenting alongside',
        'with slides or notes prepared in advance',
      ],
    },
    {
      name: 'Completing work tasks',
      cues: [
        'complete|perform|follow|finish|carry out > job task|work task|vocational|job duty|task analysis for _ job|work order|job routine|supervisor',
      ],
      task: 'At a work site, the student will complete assigned tasks to the site’s standard',
      leadUps: [
        'Given a demonstration of each step, the student will complete one familiar job task',
        'Given a picture or written task list, the student will complete a job task and check it against a sample',
      ],
      supports: [
        'with a job coach modeling and giving feedback on each step',
        'with a task list and a job coach nearby',
      ],
    },
    {
      name: 'Being on time',
      cues: ['arrive|report|clock in|be > on time|punctual|clock in', 'clock in'],
      task: 'On scheduled days, the student will arrive on time',
      leadUps: [
        'Given their schedule{mode}, the student will state when and where to arrive',
        'Given a start time and a travel time, the student will set an alarm for when to leave',
      ],
      supports: ['with an alarm and a reminder from an adult', 'with a self-set alarm and an arrival log'],
    },
    {
      name: 'Budgeting and banking',
      cues: [
        'create|develop|maintain|follow|make|balance|track|manage|use|prepare > budget|expense|spending|bank account|checking account|checkbook',
      ],
      task: 'Given an income and a list of expenses, the student will make a budget that balances',
      leadUps: [
        'Given a list of expenses, the student will sort them into needs and wants',
        'Given a calculator and five transactions, the student will record each and find the balance',
      ],
      supports: ['with a template and a worked example', 'with a checklist of the steps'],
    },
    {
      name: 'Using public transportation',
      cues: [
        'ride|use|take|plan|navigate|travel|read > public transportation|public transit|city bus|public bus|bus route|bus schedule|subway|transit',
      ],
      task: 'Given a destination, the student will plan and take a trip by public transportation',
      leadUps: [
        'Given a route map or transit app, the student will find the stop and departure time for a familiar trip',
        'During a rehearsal at school, the student will show how to board, pay and signal for a stop',
      ],
      supports: [
        'with an instructor alongside cueing each step',
        'with a trip card and an instructor nearby',
      ],
    },
  ],
};
