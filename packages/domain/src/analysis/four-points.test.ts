import { expect, it } from 'vitest';
import { weeklyProgress } from '../testing/progress';

// The aim line gains one a week: 41, 42, 43 and so on.
it.each([
  ['above', {}, [0, 42, 50, 50, 50]],
  ['below', {}, [90, 41, 42, 43, 44]],
  ['mixed', {}, [40, 41, 42, 44]],
  ['below', { direction: 'decrease', baseline: 92, target: 40 }, [92, 92, 92, 92]],
  ['above', { dueDate: '2025-09-10' }, [92, 92, 92, 92]],
  ['not_enough', {}, [1, 2, 3]],
  ['not_enough', { baseline: null }, [1, 2, 3, 4]],
  ['not_enough', { instructionChanges: [{ date: '2025-09-16', label: 'New' }] }, [1, 2, 3, 4]],
  ['not_for_yes_no', { measure: 'yes_no', baseline: 0, target: 1 }, [0, 0, 0, 0]],
])('is %s for %j after %j', (result, fields, weeks) => {
  expect(weeklyProgress({ target: 92, ...fields }, weeks).outlookBasis.fourPoints).toBe(result);
});
