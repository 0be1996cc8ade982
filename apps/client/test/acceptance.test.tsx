import { ACCEPTANCE_CHECKS } from '../../../e2e/journeys';
import { phonePerson } from './testing/phone-person';

it.each(Object.entries(ACCEPTANCE_CHECKS))('%s', (_title, journey) =>
  journey({ newPerson: phonePerson, expect }),
);
