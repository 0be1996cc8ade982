import { chart } from './chart';
import { format } from './format';
import { measures } from './measures';
import { narrative } from './narrative';
import { report } from './report';
import { breaks, services, statusKey } from './sections';

export const ENGLISH = { ...report, format, narrative, measures, chart, services, breaks, statusKey };

/** Another language has to give every one of these, or it does not compile. */
export type Words = typeof ENGLISH;
