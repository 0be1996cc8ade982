import { sum } from '@iep/domain';
import { PAGE } from './page';

/** A slice across the page that is never split: a line of text, a table's row, a chart. */
export interface Strip {
  height: number;
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  keepWithNext?: boolean;
  /** Unlike `keepWithNext`, this never gives way. */
  boundToNext?: boolean;
  /** Goes above the strip when it opens a page. */
  repeatedHeader?: Strip;
  /** Set on a heading: it opens each later page of the heading's section. */
  runningTitle?: Strip;
  opensSection?: boolean;
  draw(top: number): void;
}

export type Page = { strip: Strip; top: number }[];

/** Keeping more than this together would leave most of a page blank. */
const TALLEST_GROUP = (PAGE.bottom - PAGE.top) * 0.55;

const roomFor = (strip: Strip) => (strip.spaceBefore ?? 0) + strip.height;

interface Group {
  strips: Strip[];
  height: number;
}

function unbreakableRuns(strips: Strip[]): Strip[][] {
  const runs: Strip[][] = [];
  strips.forEach((strip, index) => {
    if (!strips[index - 1]?.boundToNext) runs.push([]);
    runs.at(-1)?.push(strip);
  });
  return runs;
}

function groupsOf(strips: Strip[]): Group[] {
  const groups: Group[] = [];
  for (const run of unbreakableRuns(strips)) {
    const height = sum(run.map(roomFor));
    const group = groups.at(-1);
    if (group?.strips.at(-1)?.keepWithNext && group.height + height <= TALLEST_GROUP) {
      group.strips.push(...run);
      group.height += height;
    } else groups.push({ strips: run, height });
  }
  return groups;
}

/** `closing` fills the first page if a new section would leave room for it there, and otherwise comes last. */
export function paginate(strips: Strip[], closing: Strip[]): Page[] {
  let page: Page = [];
  let y = PAGE.top;
  let runningTitle: Strip | undefined;
  const pages = [page];
  const fits = (height: number) => y + height <= PAGE.bottom;

  function place(strip: Strip) {
    const top = page.length > 0 ? y + (strip.spaceBefore ?? 0) : PAGE.top;
    page.push({ strip, top });
    y = top + strip.height;
    runningTitle = strip.runningTitle ?? runningTitle;
  }

  function placeGroup({ strips: together, height }: Group) {
    if (!fits(height)) {
      page = [];
      pages.push(page);
      const [first] = together;
      if (runningTitle && !first?.runningTitle) place(runningTitle);
      if (first?.repeatedHeader) place(first.repeatedHeader);
    }
    together.forEach(place);
  }

  let unplaced = closing;
  for (const group of groupsOf(strips)) {
    const endsFirstPage = pages.length === 1 && !fits(group.height);
    if (endsFirstPage && group.strips[0]?.opensSection && fits(sum(closing.map(roomFor)))) {
      closing.forEach(place);
      unplaced = [];
    }
    placeGroup(group);
  }
  const height = sum(unplaced.map(roomFor));
  if (height <= PAGE.bottom - PAGE.top) placeGroup({ strips: unplaced, height });
  else groupsOf(unplaced).forEach(placeGroup);
  return pages;
}
