import type { SkillArea } from './skill';

const WRITE = 'write|compose|produce|draft|generate|create|construct';

export const WRITING: SkillArea = {
  area: 'writing',
  setting: 'during writing activities',
  scoredBy: 'accuracy',
  skills: [
    {
      name: 'Spelling',
      cues: ['spell|encode', 'improve|increase > spelling'],
      unless: 'name|fingerspell',
      task: 'Given dictated words with taught patterns, the student will spell each word',
      leadUps: [
        'Given a target word to look at, say and cover, the student will write it from memory',
        'Given five dictated words from the current list, the student will spell each word',
      ],
      supports: [
        'with letter tiles and each word said slowly, sound by sound',
        'after a brief review of the spelling pattern',
      ],
    },
    {
      name: 'Editing and revising',
      cues: [
        'edit|revise|proofread',
        'correct|find|identify > error|mistake > writing|draft|paragraph|capitalization|punctuation',
      ],
      unless: 'video|photo',
      task: 'Given a draft, the student will find and correct its errors',
      leadUps: [
        'Given single sentences with one error marked in each, the student will correct the error',
        'Given a short paragraph and the number of errors in it, the student will find and correct the errors',
      ],
      supports: ['with the lines that need work marked and one change modeled', 'with an editing checklist'],
    },
    {
      name: 'Essays',
      cues: [
        `${WRITE} > essay|multi paragraph|multiparagraph|research paper|three paragraph|five paragraph|3 paragraph|5 paragraph`,
      ],
      task: 'Given a writing prompt, the student will write an essay with an introduction, a body and a conclusion',
      criterion: 'scoring at least 3 on a 4-point rubric in 4 of 5 samples',
      leadUps: [
        'Given a prompt and an outline form, the student will write a thesis and list the points that support it',
        'Given a completed outline, the student will write an introduction and one body paragraph that follow it',
      ],
      supports: [
        'with a model essay and an outline made with the teacher',
        'with a planning organizer and a checklist',
      ],
    },
    {
      name: 'Opinion writing',
      cues: [`${WRITE} > opinion|persuasive|argument|argumentative|claim`],
      task: 'Given a question with two sides, the student will write an opinion supported by reasons',
      criterion: 'scoring at least 3 on a 4-point rubric in 4 of 5 samples',
      leadUps: [
        'Given a question and a sentence frame, the student will write a sentence that states an opinion',
        'Given a question and a planner, the student will write an opinion and one reason for it',
      ],
      supports: [
        'with sentence frames and reasons talked through first',
        'with a list of linking words and a checklist',
      ],
    },
    {
      name: 'Narrative writing',
      cues: [`${WRITE} > narrative|story`],
      unless: 'retell|story problem|oral|orally|sentence',
      task: 'Given a story prompt, the student will write a narrative with a beginning, a middle and an end',
      criterion: 'scoring at least 3 on a 4-point rubric in 4 of 5 samples',
      leadUps: [
        'Given three pictures in order, the student will write a sentence for each',
        'Given a story planner, the student will write who is in the story, where it happens and what happens first',
      ],
      supports: [
        'after telling the story aloud and filling in a planner with the teacher',
        'with a list of time-order words',
      ],
    },
    {
      name: 'Paragraphs',
      cues: [`${WRITE} > paragraph`],
      task: 'Given a topic, the student will write a paragraph with a topic sentence, details and a closing',
      criterion: 'scoring at least 3 on a 4-point rubric in 4 of 5 samples',
      leadUps: [
        'Given a topic and a list of details, the student will write a topic sentence that fits them',
        'Given a topic sentence, the student will write two detail sentences that stay on the topic',
      ],
      supports: [
        'with a paragraph frame and ideas talked through first',
        'with a sample paragraph and a checklist of its parts',
      ],
    },
    {
      name: 'Capitals and punctuation',
      cues: [
        'use|apply|add|include|write|improve|demonstrate > capital|capitalization|punctuation|comma|writing convention',
        'capitalize|punctuate',
      ],
      unless: 'uppercase|lowercase|alphabet|legible|legibly|formation|state capital',
      task: 'Given a writing task, the student will use capitals and end punctuation',
      leadUps: [
        'Given pairs of printed sentences, the student will choose the one that is capitalized and punctuated correctly',
        'Given printed sentences with capitals or punctuation missing, the student will add what is missing',
      ],
      supports: [
        'with a model sentence and a reminder after each line',
        'with a desk card of rules to check against',
      ],
    },
    {
      name: 'Writing sentences',
      cues: [
        'write|compose|combine|expand > complete sentence|simple sentence|compound sentence|complex sentence',
        'compose|combine|expand > sentence',
        'write > sentence > subject|picture|topic|prompt',
        'improve > written expression|sentence writing',
      ],
      unless: 'legible|legibly|spacing|formation|handwriting|number sentence',
      task: 'Given a picture or topic, the student will write a complete sentence about it',
      leadUps: [
        'Given word cards, the student will arrange them into a complete sentence',
        'Given a picture and a sentence starter, the student will finish the sentence in writing',
      ],
      supports: ['with a word bank, after saying each sentence aloud', 'with a checklist of sentence parts'],
    },
    {
      name: 'Writing fluency',
      cues: [
        'write|produce|increase|improve > word sequence|total words written|words written|writing fluency|cws',
      ],
      task: 'Given a story starter and time to plan, the student will write connected sentences until time is called',
      criterion: 'with at least 30 correct word sequences in 4 of 5 samples',
      leadUps: [
        'Given a picture and a word bank, the student will write one sentence about it without stopping',
        'Given a familiar topic and three key words, the student will write a sentence for each word',
      ],
      supports: [
        'after talking through ideas and listing key words',
        'after a look at a graph of earlier scores',
      ],
    },
  ],
};
