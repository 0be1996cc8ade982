import { formatDateOfInstant, parseRichText, type LinkView } from '@iep/domain';
import { LINK_SHEET_WORDS as words } from '../words/en/link-sheet';
import { bold, heading, paragraph, plain, type Content } from './blocks';

/** As many as fit on the page when every title takes two lines. */
const MOST_LINES_OF_GOALS = 6;

function goalLines({ goals }: LinkView): string[] {
  const titles = goals.map(({ title }) => title);
  if (titles.length <= MOST_LINES_OF_GOALS) return titles;
  const shown = titles.slice(0, MOST_LINES_OF_GOALS - 1);
  return [...shown, words.moreGoals(titles.length - shown.length)];
}

/** One page for whoever records by link. It shows no more than the link itself does. */
export function linkSheetContent({ view, address }: { view: LinkView; address: string }): Content {
  const goals = goalLines(view).map((line) => `• ${line}`);
  return {
    language: 'en',
    title: `${words.title}: ${view.initials}`,
    footer: `${words.title} · ${view.initials}`,
    blocks: [
      ...paragraph(bold(words.title), { tone: 'accent' }),
      heading(1, view.initials),
      ...paragraph(plain(goals.join('\n'))),
      { kind: 'qr', text: address, description: words.code },
      ...paragraph(plain(address), { tone: 'muted' }),
      ...paragraph(bold(words.expires(formatDateOfInstant(view.expiresAt)))),
      ...words.steps.flatMap((step) => paragraph(parseRichText(step))),
    ],
    key: [],
  };
}
