import { mainJob } from './main-job';
import { overTime } from './over-time';
import type { Journeys } from './person';
import { suggestions } from './suggestions';
import { teams } from './teams';

export const ACCEPTANCE_CHECKS: Journeys = { ...mainJob, ...suggestions, ...teams, ...overTime };
