import { uncapitalized } from './grammar';

const VERBS = new Set(
  `accept add answer balance begin brush check cross find get give go hold hop join kick listen
  move open print repeat report run show sit speak start work arrive ask attend blend bring button catch choose climb compare complete compose copy count cut
  decode decrease define demonstrate describe divide draw dress eat edit explain express follow greet identify
  imitate improve increase initiate jump keep label locate maintain make match measure multiply name order
  pack participate play point produce put raise read recognize reduce remain request respond retell ride say
  segment select share solve sort spell stand state stay subtract summarize take tell throw tie trace transition
  turn type use wait walk wash wear write`.split(/\s+/),
);

export const isVerb = (word: string) => VERBS.has(word);

/** A note such as "Reads 90 words a minute" as what follows "will", or null if it opens with no known verb. */
export function asCommand(note: string): string | null {
  const [, adverb = '', word = '', rest = ''] = /^(\w+ly )?([a-z]+)\b(.*)$/i.exec(note) ?? [];
  const first = word.toLowerCase();
  const forms = [first, first.replace(/s$/, ''), first.replace(/es$/, ''), first.replace(/ies$/, 'y')];
  const verb = forms.find((form) => VERBS.has(form));
  if (!verb) return null;
  const agreed = rest.replace(/\band ([a-z]+)s\b/g, (all, next: string) =>
    verb !== first && VERBS.has(next) ? `and ${next}` : all,
  );
  return uncapitalized(adverb) + verb + agreed;
}
