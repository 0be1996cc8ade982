import { mainJob } from './main-job';
import type { Journeys } from './person';

export const ACCEPTANCE_CHECKS: Journeys = { ...mainJob };
