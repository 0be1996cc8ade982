import type { SkillArea } from './skill';

const SAY = 'produce|articulate|say|pronounce|use|imitate|improve|increase';
const USE = 'use|produce|form|say|formulate|improve|increase';

export const SPEECH: SkillArea = {
  area: 'speech',
  setting: 'during communication activities',
  scoredBy: 'accuracy',
  skills: [
    {
      name: 'Speech sounds',
      cues: [
        'produce|articulate|say|pronounce|imitate > SOUND|target sound|speech sound|r sound|s sound|l sound|th sound|vocalic r|s blend|r blend|l blend|th in|sh in|ch in|r in|s in|l in',
        'improve|increase > articulation',
      ],
      unless: 'letter|rhyme',
      task: 'Given pictures to name, the student will produce {sound} in words',
      leadUps: [
        {
          step: 'Given a model and placement cues, the student will produce {sound} in isolation',
          unless: 'isolation|blend|cluster|conversation|conversational|sentence|reading',
        },
        {
          step: 'Given a model, the student will produce {sound} in syllables',
          unless: 'isolation|syllable level|in syllable',
        },
        {
          step: 'Given pictures to name, the student will produce {sound} in {position}',
          unless: 'isolation|syllable|word level|single word|name|naming|label',
        },
        {
          step: 'Given pictures to describe, the student will produce {sound} in short sentences',
          unless: 'isolation|syllable|word|phrase|sentence',
        },
      ],
      supports: ['with a spoken model and a mirror for placement', 'with a visual cue for the sound'],
    },
    {
      name: 'Phonological patterns',
      cues: [
        'reduce|eliminate|suppress|decrease > fronting|cluster reduction|consonant deletion|gliding|phonological process|phonological pattern|syllable deletion',
        `${SAY}|include|mark > final consonant|consonant cluster|all syllables|velar`,
      ],
      unless: 'letter|read',
      task: 'Given pictures to name, the student will say each word with the target sound pattern',
      leadUps: [
        'Given pairs of words that differ only by the target pattern, the student will point to the word that is spoken',
        'Given a slow model, the student will repeat words with the target pattern',
      ],
      supports: [
        'with a spoken model and a hand cue for the sound',
        'after listening to contrasting word pairs',
      ],
    },
    {
      name: 'Clear speech',
      cues: [`speak|${SAY}|be > intelligible|intelligibility|clear speech|intelligibly`],
      task: 'When talking with a listener, the student will speak clearly enough to be understood',
      leadUps: [
        'Given a model, the student will repeat short phrases using a taught clear-speech strategy',
        'Given pictures that the listener cannot see, the student will describe each clearly enough to be understood',
      ],
      supports: ['with a pacing board and a model of clear speech', 'with a visual cue for rate and volume'],
    },
    {
      name: 'Stuttering strategies',
      cues: [
        'use|demonstrate|apply|practice > fluency strategy|fluency shaping|fluency enhancing|fluency technique|stuttering|easy onset|light contact|pull out|cancellation',
      ],
      unless: 'reading fluency',
      task: 'During a speaking task, the student will use a self-chosen speech strategy',
      leadUps: [
        'Given a model of each taught speech strategy, the student will name it and tell when it could help',
        'Given a short list of words, the student will try a self-chosen speech strategy on each',
      ],
      supports: [
        'after choosing a strategy and rehearsing it with the therapist',
        'with a self-chosen reminder card',
      ],
      scoredBy: 'opportunities',
    },
    {
      name: 'Requesting',
      cues: [
        'request|mand > item|object|activity|action|toy|want|need|preferred|desired|food|snack|more',
        'communicate|express|indicate > wants|choice',
        'make > request',
      ],
      unless: 'accommodation|transcript',
      task: 'During motivating activities, the student will request an item or action',
      leadUps: [
        'When offered two items, the student will choose one by reaching, pointing or looking',
        'When a favorite item is in view and a request is modeled{mode}, the student will ask for it',
      ],
      supports: [
        'with a model of the request and time to respond',
        'with an expectant pause of 5 to 10 seconds',
      ],
      scoredBy: 'opportunities',
    },
    {
      name: 'Using an AAC system',
      cues: [
        'use|navigate|activate|select|locate|combine > aac|speech generating|communication device|core word|core vocabulary|communication board|core board',
        'combine > symbol|icon',
      ],
      unless: 'math|map|greater than|safety',
      task: 'During everyday activities with the AAC system in reach, the student will use it to send a message',
      leadUps: [
        'During a favorite activity, while a partner models on the system{mode}, the student will take a turn with any message',
        'During a familiar routine, when a partner pauses{mode}, the student will give a word that fits the moment',
      ],
      supports: [
        'with a partner modeling on the system and then waiting',
        'with an expectant pause and a gesture toward the system',
      ],
      scoredBy: 'opportunities',
    },
    {
      name: 'Answering wh- questions',
      cues: ['answer|respond to > wh|who|what|where|why'],
      unless: 'reading|passage|text|interview',
      task: 'Given a picture or short story, the student will answer wh- questions',
      leadUps: [
        'Given a picture and two answer choices{mode}, the student will answer one kind of wh- question at a time',
        'Given one spoken sentence with a picture{mode}, the student will answer a wh- question about it',
      ],
      supports: [
        'with picture choices and a model of each kind of question',
        'with a visual for the meaning of each question word',
      ],
    },
    {
      name: 'Following spoken directions',
      cues: [
        'follow|carry out > step direction|step verbal|step oral|step spoken|step command|step instruction|step _ direction|multistep direction|oral direction|spoken direction',
      ],
      unless: 'recipe|written|job|comply|protest|refusal|argue',
      task: 'Given spoken directions, the student will carry them out in order',
      leadUps: [
        'Given a familiar one-step direction with a gesture, the student will carry it out',
        {
          step: 'Given a new one-step direction, the student will carry it out',
          unless: 'one step|1 step|single step',
        },
      ],
      supports: [
        'with a picture for each step and one repetition',
        'after repeating the direction back or hearing it again',
      ],
    },
    {
      name: 'Basic concepts',
      cues: [
        'identify|demonstrate|use|follow|understand|point to|place > spatial concept|basic concept|preposition|positional|temporal concept|quantitative concept|qualitative concept',
      ],
      task: 'Given objects or pictures, the student will show the meaning of concept words',
      leadUps: [
        'Given objects and a model, the student will copy an action that shows a concept word',
        'Given two contrasting pictures, the student will point to the one that shows the concept named',
      ],
      supports: [
        'with real objects and a model of each concept',
        'with a gesture or symbol for each concept',
      ],
    },
    {
      name: 'Spoken grammar',
      cues: [
        `${USE} > past tense|pronoun|plural|verb tense|present progressive|possessive|subject verb|grammatically correct|irregular verb|grammatical morpheme|auxiliary`,
      ],
      unless: 'write|written|writing',
      task: 'Given pictures to describe, the student will use {form} in a sentence',
      leadUps: [
        'Given two pictures and a sentence with {form}, the student will point to the picture that matches',
        'Given a picture and a sentence to finish{mode}, the student will finish it using {form}',
      ],
      supports: ['after hearing several models of the form', 'with a visual cue for the form'],
    },
    {
      name: 'Longer utterances',
      cues: [
        `${USE}|combine|expand|speak > word utterance|word phrase|word sentence|word combination|length of utterance|mlu|utterance length`,
      ],
      unless: 'write|written|writing',
      task: 'During play or conversation, the student will combine words into phrases',
      leadUps: [
        'During play, after an adult names an item or action{mode}, the student will give a word about it',
        'During play, after an adult expands on a message{mode}, the student will add one more word to it',
      ],
      supports: [
        'with an adult modeling slightly longer phrases',
        'with a sentence strip and time to respond',
      ],
      scoredBy: 'opportunities',
    },
    {
      name: 'Categories and describing',
      cues: [
        'name|sort|identify|state|list|label > category|attribute|function of|object function',
        'describe > object|item|attribute|picture',
        'categorize',
      ],
      unless: 'shape|triangle|expense|cell|government',
      task: 'Given familiar objects or pictures, the student will tell the group, use and features of each',
      leadUps: [
        'Given pictures from two familiar groups, the student will sort them',
        'Given three pictures, the student will choose the one that fits a spoken description',
      ],
      supports: ['with answer choices and a modeled example', 'with a describing chart'],
    },
    {
      name: 'Vocabulary',
      cues: [
        'label|name|identify|point to > common object|familiar object|everyday object|noun|action word|body part|pictured',
        'define|use|label|identify|improve|increase|provide|state|name|expand > vocabulary|synonym|antonym|multiple meaning',
      ],
      unless: 'sentence part|parts of speech',
      task: 'Given pictures or sentences, the student will show the meaning of taught words',
      leadUps: [
        'Given a taught word and two pictures, the student will choose the picture that goes with it',
        'Given five words taught that week, the student will match each to a picture or example',
      ],
      supports: [
        'after a review of each word with a picture and an example',
        'with a choice of three answers',
      ],
    },
    {
      name: 'Figurative language',
      cues: [
        'explain|interpret|identify|define|determine|state > idiom|figurative|simile|metaphor|sarcasm|nonliteral|non literal',
      ],
      task: 'Given sentences with figurative language, the student will explain what each means',
      leadUps: [
        'Given pairs of sentences, the student will tell which one does not mean exactly what it says',
        'Given an expression in a short story and three choices, the student will select its meaning',
      ],
      supports: [
        'with a picture and the context clues highlighted',
        'with a guiding question about the context',
      ],
    },
    {
      name: 'Telling a story aloud',
      cues: [
        'tell|produce|generate|recount|narrate|share > story|narrative|personal event|personal experience|past event',
      ],
      unless: 'write|written|writing|problem',
      task: 'Given a topic or pictures, the student will tell a story with its events in order',
      leadUps: [
        'Given three pictures of an event{mode}, the student will put them in order and tell about each',
        'After hearing a short model story{mode}, the student will retell who was in it and what happened',
      ],
      supports: ['with story icons and a question for each part', 'with a strip of time-order words'],
    },
  ],
};
