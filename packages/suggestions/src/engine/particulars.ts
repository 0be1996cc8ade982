const SOUND =
  /(?<!\w)\/[^\s/\d]{1,4}\/(?!\w)|(?<=\b(?:the|of|produce) )["“'‘]?(?:[b-df-hj-np-tv-z]|sh|ch|th)["”'’]?(?= sounds?\b| in\b)/gi;
const GRADE =
  /\b(?:(?:first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|\d{1,2}(?:st|nd|rd|th))[ -]grade|kindergarten|grade[ -]level|instructional[ -]level)\b/i;
const NUMBERED_LEVEL = /\b(?:[Gg]rade \d{1,2}|[Ll]evel [A-Z\d]{1,2})\b/;
const WAY_TO_COMMUNICATE =
  /\b(?:AAC|device|speech[ -]generating|PECS|picture exchange|(?:communication|core|choice) (?:board|book|system)|sign language|ASL|signs? or|or signs?|signing|switch|eye[ -]gaze)\b/i;
const OTHER_ACCESS =
  /\b(?:braille|wheelchair|walker|gait trainer|crutch(?:es)?|cane|speech[ -]to[ -]text|scribe|screen reader|Spanish|one[ -]handed|prosthe\w+)\b/i;
const OPERATIONS = {
  addition: /\badd(?:ition|ing)?\b/i,
  subtraction: /\bsubtract/i,
  multiplication: /\bmultipl(?:y|ication)/i,
  division: /\bdivi(?:de|ding|sion)\b/i,
};

// Hermes has no Intl.ListFormat.
function listed(items: string[]): string {
  const few = [...new Set(items)].slice(0, 6);
  return few.length < 3 ? few.join(' and ') : `${few.slice(0, -1).join(', ')}, and ${few.at(-1)}`;
}

function soundIn(text: string): string {
  const sounds = listed(
    (text.match(SOUND) ?? []).map((sound) => `/${sound.replace(/[/"“”'‘’]/g, '').toLowerCase()}/`),
  );
  if (!sounds) return 'the target sounds';
  return `${/\bvocalic\b/i.test(text) ? 'vocalic ' : ''}${sounds}${/\b(?:blend|cluster)s\b/i.test(text) ? ' blends' : ''}`;
}

function positionIn(text: string): string {
  const places = Object.entries({
    initial: /\b(?:initial|start|beginning)\b/i,
    medial: /\b(?:medial|middle)\b/i,
    final: /\b(?:final|ends? of words)\b/i,
  })
    .filter(([, words]) => words.test(text))
    .map(([place]) => place);
  return places.length
    ? `the ${listed(places)} position${places.length > 1 ? 's' : ''} of words`
    : 'single words';
}

function passageIn(text: string): string {
  const level = NUMBERED_LEVEL.exec(text)?.[0] ?? GRADE.exec(text)?.[0].toLowerCase().replace(' ', '-');
  const kind = /\b(?:informational|nonfiction|expository)\b/i.test(text)
    ? 'informational passage'
    : 'passage';
  const isHeard =
    /\bread (?:aloud to|to (?:him|her|them|the student))\b|\blisten|\b(?:text|story|passage|book) read aloud|read-aloud/i.test(
      text,
    );
  return `a short ${level ? `${level} ` : ''}${kind}${isHeard ? ' read aloud' : ''}`;
}

function modeIn(text: string): string {
  const way = WAY_TO_COMMUNICATE.exec(text)?.[0].toLowerCase();
  if (!way) return '';
  const tool = /sign|asl/.test(way)
    ? 'signs'
    : /pecs|exchange/.test(way)
      ? 'picture exchange'
      : /board|book|switch/.test(way)
        ? `a ${way}`
        : 'an AAC system';
  return `, and using ${/\b(?:spoken|speech or|verbal\w*|words? or|words,)/i.test(text) ? 'speech or ' : ''}${tool}`;
}

const termIn = (terms: RegExp, otherwise: string) => (text: string) =>
  listed(text.toLowerCase().match(terms) ?? []) || otherwise;

/** What a goal says that a template must repeat, by the name of its place in a template. */
const PARTICULARS: Record<string, (text: string) => string> = {
  form: termIn(
    /\b(?:(?:ir)?regular |subjective |objective |possessive )?(?:(?:past|future|present) (?:tense|progressive)|pronouns|plurals)\b/g,
    'the target form',
  ),
  vowels: termIn(
    /\b(?:vowel teams|long vowels|silent e|r-controlled vowels|diphthongs)\b/g,
    'the target vowel patterns',
  ),
  fasteners: (text) =>
    listed(
      (text.toLowerCase().match(/zip|button|snap|buckle/g) ?? []).map(
        (kind) => `${kind.replace('zip', 'zipper')}s`,
      ),
    ) || 'fasteners',
  sound: soundIn,
  position: positionIn,
  passage: passageIn,
  mode: modeIn,
  operation: (text) =>
    listed(Object.entries(OPERATIONS).flatMap(([name, words]) => (words.test(text) ? [name] : []))) || 'math',
};

/** Null when the goal names a way of working, such as braille or a walker, that the sentence would ignore. */
export function withParticulars(sentence: string, goalText: string): string | null {
  if (OTHER_ACCESS.test(goalText) || (WAY_TO_COMMUNICATE.test(goalText) && !sentence.includes('{mode}')))
    return null;
  return sentence.replace(/\{(\w+)\}/g, (place, name: string) => PARTICULARS[name]?.(goalText) ?? place);
}
