import { ACCEPTANCE_CHECKS } from '../journeys';
import { expect, test } from './fixtures';

for (const [title, journey] of Object.entries(ACCEPTANCE_CHECKS)) {
  test(title, ({ newPerson }) => journey({ newPerson, expect }));
}
