import type { SkillArea } from './skill';

const NAME = 'name|identify|say|label|recognize|point to|state|match';
const READ = 'read|decode|sound out';

export const READING: SkillArea = {
  area: 'reading',
  setting: 'during reading instruction',
  scoredBy: 'accuracy',
  skills: [
    {
      name: 'Rhyming',
      cues: ['identify|produce|generate|say|name|recognize|match|tell|give > rhyme'],
      task: 'Given a spoken word, the student will name a word that rhymes with it',
      leadUps: [
        'Given a familiar rhyming book read aloud with pauses, the student will fill in the missing rhyme',
        'Given two spoken words, the student will tell whether they rhyme',
      ],
      supports: [
        'after hearing three rhyming pairs modeled with the endings stressed',
        'with picture choices',
      ],
    },
    {
      name: 'Letter sounds',
      cues: [
        `${NAME}|produce|give|provide|tell > letter sound|sound of _ letter|sound for _ letter|sound correspondence|corresponding sound`,
        `${NAME}|produce|give|provide|tell > sound > letter|consonant|vowel`,
        `${NAME}|produce|give|provide|tell > sound of each|sound for each`,
      ],
      unless: 'articulation|initial|beginning|final|medial|first sound',
      task: 'Shown letters in random order, the student will say the sound of each',
      leadUps: [
        'Given three letter cards and a spoken sound, the student will point to the letter that makes the sound',
        'Shown a set of up to 10 letters already taught, the student will say the sound of each',
      ],
      supports: [
        'with keyword picture cards and a model of each new sound',
        'after a brief review of the letters missed last time',
      ],
    },
    {
      name: 'Naming letters',
      cues: [`${NAME} > letter|alphabet`],
      unless: 'sound|cover letter|business',
      task: 'Shown letters in random order, the student will name each one',
      leadUps: [
        'Given three letter cards, the student will point to the letter that an adult names',
        'Shown a set of up to 5 letters already taught, the student will name each one',
      ],
      supports: ['after hearing each letter named and repeating it', 'with an alphabet strip to look at'],
    },
    {
      name: 'Hearing, blending and segmenting sounds',
      cues: [
        'segment|blend|isolate|delete|substitute|manipulate > phoneme|sound|spoken word|onset',
        'segment > word',
        `${NAME} > initial sound|beginning sound|first sound|final sound|ending sound|last sound`,
        'improve > phonemic awareness|phonological awareness',
      ],
      unless: 'read|decode|articulation',
      task: 'Given a spoken one-syllable word, the student will say each of its sounds in order',
      leadUps: [
        'Given a spoken word and three pictures, the student will choose the picture that starts with the same sound',
        {
          step: 'Given a spoken one-syllable word, the student will say its first sound',
          unless: 'first sound|initial sound|beginning sound',
        },
      ],
      supports: [
        'with sound boxes, counters and a stretched-out model of each word',
        'with finger tapping for each sound',
      ],
    },
    {
      name: 'Sight words',
      cues: [`${READ}|${NAME}|improve > sight word|high frequency|dolch|fry|irregular word|heart word`],
      unless: 'safety|community|survival',
      task: 'Shown high-frequency words on cards, the student will read each within 3 seconds',
      leadUps: [
        'Given three word cards, the student will point to the high-frequency word that an adult says',
        'Shown a set of 10 high-frequency words taught that week, the student will read each aloud',
      ],
      supports: [
        'after hearing and repeating each new word',
        'after a brief review of the words missed last time',
      ],
    },
    {
      name: 'Decoding longer words',
      cues: [
        `${READ}|divide > multisyllabic|multi syllabic|multisyllable|multi syllable|two syllable|three syllable|2 syllable|3 syllable|prefix|suffix`,
      ],
      task: 'Given a list of words with two or more syllables, the student will read each aloud',
      leadUps: [
        'Given words already divided into syllables, the student will read each part and then the whole word',
        'Given two-syllable words, the student will mark the vowels, divide each word and read it',
      ],
      supports: [
        'with the vowels marked and a scoop drawn under each syllable',
        'with a card showing the steps for dividing a word',
      ],
    },
    {
      name: 'Decoding blends and digraphs',
      cues: [`${READ} > blends|consonant blend|digraph|ccvc|cvcc`],
      unless: 'vowel digraph',
      task: 'Given a list of one-syllable words with blends or digraphs, the student will read each aloud',
      leadUps: [
        'Shown the target letter patterns on cards, the student will say the sounds of each',
        'Given words built from letter tiles with one target pattern at a time, the student will blend and read each word',
      ],
      supports: [
        'with the target pattern highlighted and the first word modeled',
        'after a review of the sound cards',
      ],
    },
    {
      name: 'Decoding vowel patterns',
      cues: [
        `${READ} > vowel team|long vowel|silent e|magic e|cvce|vce|r controlled|diphthong|vowel pattern|vowel digraph`,
      ],
      task: 'Given a list of words with taught vowel patterns, the student will read each aloud',
      leadUps: [
        'Shown {vowels} on cards, the student will say the sound of each',
        'Given words with {vowels}, grouped by pattern, the student will read each aloud',
      ],
      supports: [
        'with the vowel pattern highlighted and the first word modeled',
        'with a keyword chart of vowel sounds',
      ],
    },
    {
      name: 'Decoding short-vowel words',
      cues: [
        `${READ}|blend > cvc|consonant vowel consonant|short vowel|closed syllable`,
        'improve > decoding|phonics',
      ],
      task: 'Given a list of consonant-vowel-consonant words, the student will read each aloud',
      leadUps: [
        'Given two-letter words and word parts such as “at” and “in”, the student will blend the sounds and read each',
        'Given three-letter words from one word family, the student will tap the sounds and read each word',
      ],
      supports: [
        'with letter tiles and a model of blending the sounds',
        'with a dot to touch under each letter',
      ],
    },
    {
      name: 'Oral reading fluency',
      cues: [
        'read|improve|increase|decrease|reduce > wcpm|wpm|cwpm|word _ minute|reading fluency|reading rate|fluently|prosody|expression|miscue',
        'read > fluency|passage|level text|connected text|error|read aloud',
      ],
      unless:
        'type|typing|keyboarding|answer|question|math|silently|comprehension|summarize|identify|stutter|written',
      task: 'Given {passage}, the student will read aloud smoothly',
      criterion: 'at 90 words correct per minute on 3 consecutive probes',
      leadUps: [
        'Given phrases taken from {passage}, the student will read each phrase smoothly',
        'Given {passage} marked into phrases, the student will read aloud along with an adult, pausing at the marks',
      ],
      supports: [
        'after hearing the text read aloud and practicing it twice',
        'after one practice reading with feedback on missed words',
      ],
    },
    {
      name: 'Making inferences',
      cues: [
        'make|draw|answer|identify|state|explain > inference|inferential|conclusion|prediction',
        'infer',
        'predict > story|text|passage|happen next',
      ],
      unless: 'social|science|experiment',
      task: 'Given {passage}, the student will make an inference and point to the words that support it',
      leadUps: [
        'Given a picture and a question that it does not answer directly, the student will state a likely answer and one clue',
        'Given two or three sentences with the clues underlined, the student will state what the clues suggest',
      ],
      supports: [
        'with the clues highlighted and a think-aloud by the teacher',
        'with an organizer for text clues and prior knowledge',
      ],
    },
    {
      name: 'Main idea and details',
      cues: [
        'identify|state|determine|find|name|tell|write|explain|select > main idea|central idea|main topic|key detail|supporting detail',
      ],
      unless: 'write _ paragraph|write _ essay',
      task: 'Given {passage}, the student will state the main idea and two supporting details',
      leadUps: [
        'Given one paragraph and three choices, the student will select the sentence that tells what it is mostly about',
        'Given one paragraph and its main idea, the student will find a detail that supports it',
      ],
      supports: ['with key sentences highlighted and a worked example', 'with a main idea organizer'],
    },
    {
      name: 'Retelling and summarizing',
      cues: [
        'retell',
        'summarize > story|text|passage|paragraph|chapter|article|it',
        'sequence|order|write|give|provide > summary|story event|events from|events of|events in',
      ],
      unless: 'personal|historical|history|weekend',
      task: 'Given {passage}, the student will retell the key points in order',
      leadUps: [
        'Given three pictures or sentences from {passage}, the student will put them in order',
        'Given one section of {passage}{mode}, the student will tell its most important point',
      ],
      supports: [
        'with picture cues and sentence starters for first, next and last',
        'with an organizer filled in along the way',
      ],
    },
    {
      name: 'Story elements and theme',
      cues: ['identify|describe|name|state|determine|explain|analyze > story element|character|plot|theme'],
      task: 'Given a story, the student will describe the characters, setting, problem and solution',
      leadUps: [
        'Given a short story and answer choices, the student will identify who it is about and where it happens',
        {
          step: 'Given a short story{mode}, the student will tell what the main character wants and does',
          unless: 'setting',
        },
      ],
      supports: ['with a partly completed story map and guiding questions', 'with a blank story map'],
    },
    {
      name: 'Citing text evidence',
      cues: [
        'cite|locate|find|provide|identify|underline|highlight|support > text evidence|textual evidence|evidence from',
      ],
      task: 'Given {passage} and a question, the student will cite evidence that supports the answer',
      leadUps: [
        'Given a claim and three quotations, the student will choose the one that supports the claim',
        'Given a claim and one paragraph, the student will underline a sentence that supports the claim',
      ],
      supports: [
        'with the relevant paragraph marked and a sentence frame',
        'with a checklist for choosing and explaining evidence',
      ],
    },
    {
      name: 'Word meaning from context',
      cues: [
        'use > context clue',
        'determine|define|identify|state|explain > meaning|unknown word|unfamiliar word > context|unknown|unfamiliar|affix|prefix|root',
      ],
      unless: 'idiom|figurative',
      task: 'Given {passage}, the student will tell the meaning of unfamiliar words',
      leadUps: [
        'Given a sentence with one unfamiliar word and three choices, the student will select the word’s meaning',
        'Given a sentence with one unfamiliar word, the student will underline a clue and tell what the word means',
      ],
      supports: [
        'with the clues highlighted and a think-aloud by the teacher',
        'with a card listing kinds of clues',
      ],
    },
    {
      name: 'Reading comprehension questions',
      cues: [
        'answer|respond to > comprehension|literal|text based|text dependent',
        'answer > question > passage|text|reading|article',
        'improve|increase|demonstrate > reading comprehension',
      ],
      unless: 'listening',
      task: 'Given {passage}, the student will answer questions about the text',
      leadUps: [
        'Given two or three sentences and answer choices{mode}, the student will answer a question about a stated fact',
        'Given {passage}, one paragraph at a time{mode}, the student will find and give the answer to a question about each paragraph',
      ],
      supports: [
        'with the questions previewed and key sentences highlighted',
        'with a reminder to look back at the text',
      ],
    },
  ],
};
