import { pdfRuns } from '@iep/report/testing';
import type { Study } from './studies';

/** The number that is printed directly under each label of a goal's figures. */
export async function printedFigures(pdf: Uint8Array) {
  const runs = await pdfRuns(pdf);
  const mean = runs.find(({ text }) => text === 'Mean');
  const under = (label: string) => {
    const caption = runs.find(({ text, page, y }) => text === label && page === mean?.page && y === mean.y);
    const below = runs.filter(
      ({ page, x, y }) => page === caption?.page && Math.abs(x - caption.x) < 1 && y > caption.y,
    );
    return below.sort((a, b) => a.y - b.y)[0]?.text.split(' ')[0];
  };
  return { entries: under('Entries'), mean: under('Mean'), latest: under('Latest') };
}

/** Rounds half up in whole millionths, with none of the product's formatting code. */
function rounded(value: number, decimals: number): string {
  const step = 10 ** (6 - decimals);
  return String(Math.floor((Math.round(value * 1e6) + step / 2) / step) / 10 ** decimals);
}

export function expectedFigures({ measure }: Study['goal'], { n, mean, latest }: Study['ranges'][number]) {
  const sign = measure === 'percent' ? '%' : '';
  return {
    entries: String(n),
    mean: rounded(mean, measure === 'number' ? 2 : 1) + sign,
    latest: `${latest}${sign}`,
  };
}
