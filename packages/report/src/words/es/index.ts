/** Spanish for families in the United States. Nothing here gives the student a gender. */
import type { Words } from '../en';
import { chart } from './chart';
import { format } from './format';
import { measures } from './measures';
import { narrative } from './narrative';
import { report } from './report';
import { breaks, services, statusKey } from './sections';

export const SPANISH: Words = { ...report, format, narrative, measures, chart, services, breaks, statusKey };
