import { PAGE } from './page';

/** A slice across the page that is never split: a line of text, a table's row, a chart. */
export interface Strip {
  height: number;
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  keepWithNext?: boolean;
  /** Goes above the strip when it opens a page. */
  repeatedHeader?: Strip;
  draw(top: number): void;
}

export type Page = { strip: Strip; top: number }[];

/** Keeping more than this together would leave most of a page blank. */
const TALLEST_GROUP = (PAGE.bottom - PAGE.top) * 0.55;

const roomFor = (strip: Strip) => (strip.spaceBefore ?? 0) + strip.height;

function groupsOf(strips: Strip[]): { strips: Strip[]; height: number }[] {
  const groups: ReturnType<typeof groupsOf> = [];
  for (const strip of strips) {
    const group = groups.at(-1);
    if (group?.strips.at(-1)?.keepWithNext && group.height + roomFor(strip) <= TALLEST_GROUP) {
      group.strips.push(strip);
      group.height += roomFor(strip);
    } else groups.push({ strips: [strip], height: roomFor(strip) });
  }
  return groups;
}

export function paginate(strips: Strip[]): Page[] {
  let page: Page = [];
  let y = PAGE.top;
  const pages = [page];
  const place = (strip: Strip) => {
    const top = page.length > 0 ? y + (strip.spaceBefore ?? 0) : PAGE.top;
    page.push({ strip, top });
    y = top + strip.height;
  };

  for (const group of groupsOf(strips)) {
    if (y + group.height > PAGE.bottom) {
      page = [];
      pages.push(page);
      const header = group.strips[0]?.repeatedHeader;
      if (header) place(header);
    }
    group.strips.forEach(place);
  }
  return pages;
}
