import { namesOf, type Area } from '../vocabulary';
import { pattern } from './numbers';

/** Beginnings of words. Those before the bar name the area by themselves, and those after it only suggest it. */
const CUES: Record<Exclude<Area, 'other'>, string> = {
  reading:
    'reads?\\b,reading (?:fluen|compre|rate),decod,sight word,wcpm,cwpm,phonem,rhym,main idea,comprehension question,inferen,miscue,letter[ -](?:sound|name),cvc|reading,passage,text\\b,stor[yi],blend,letters,comprehen,retell',
  writing:
    'essay,paragraph,spell,punctuat,capitaliz,word sequences,writing (?:rubric|prompt|sample),compose|writ,sentence,edit',
  math: 'math,word problem,equation,multipl[iy],subtract,addition\\b,fraction,divi[ds],numeral,dcpm,digits,place value,decimal,coins,tell time|solv,count,add\\b,number,graph',
  speech:
    'articulat,/\\w\\w?/,wh-? ?question,utterance,aac\\b,pronoun,past tense,stutter,intelligib,syllables stuttered,phonolog,plural,preposition|speech,produc,question,vocabulary,label,direction,language',
  fine_motor:
    'fine motor,scissor,grasp,handwrit,legib,button,zip,beads,letter formation,cuts?\\b,trac(?:e|ing)\\b,pegboard|cop[yi],pencil,typ(?:e|ing)\\b,draw',
  gross_motor:
    'gross motor,stairs,balance\\b,jump,hops?\\b,walker,wheelchair,gait,ambulat,kick,(?:one|1) (?:foot|leg)|walk,ball\\b,throw,catch,stand,feet,run\\b',
  behavior:
    'behavior,on[ -]task,off[ -]task,seated,call(?:s|ing)?[ -]?out,blurt,aggress,elop,tantrum,outburst,coping,calm,disrupt,hitting,(?:for|request) a break,compl(?:y|iance)|seat,frustrat,upset,rais\\w+ (?:\\w+ )?hand,begin,redirect',
  social:
    'social,turn[ -]taking,take turns,greet,cooperativ,eye contact,perspective|peer,conversation,play,friend,emotion,initiat',
  life_skills:
    'life skill,toilet,wash,hygiene,brush,dress,recipe,laundry,purchas,utensil,self-care,cook,meal|snack,shoes,coat,money,routine,community',
  transition:
    'job\\b,career,resume\\b,résumé,interview,employ,college,post-?secondary,vocation,self-advoca,work ?site|budget,application,accommodation,bus\\b',
};

const AREAS = namesOf(CUES).map((area) => ({
  area,
  cues: CUES[area]
    .split(/\|(?![^(]*\))/)
    .map((words) => pattern(`(?<!\\w)(?:${words.replaceAll(',', '|')})`, 'g')),
}));

/** The area that the words point to most, with what the student does counting double. Null in a tie. */
export function areaIn(text: string, behavior: string): Area | null {
  // "During math" is where a goal is worked on, whatever its area.
  const [whole = '', task = ''] = [text, behavior].map((words) =>
    words.replace(/\b(?:during|as measured|after (?!reading))[^,]*/g, ''),
  );
  const weigh = (cue: RegExp) => new Set(whole.match(cue)).size + 2 * new Set(task.match(cue)).size;
  const [first, second] = AREAS.map(({ area, cues }) => ({
    area,
    weight: cues.reduce((sum, cue, place) => sum + weigh(cue) * (place === 0 ? 3 : 1), 0),
  })).sort((a, b) => b.weight - a.weight);
  return first && second && first.weight > 3 && first.weight > second.weight ? first.area : null;
}
