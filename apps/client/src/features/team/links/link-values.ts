import {
  addDays,
  daysBetween,
  formatDate,
  LONGEST_LINK_DAYS,
  type CalendarDate,
  type Iep,
} from '@iep/domain';
import type { Option } from '@/ui/form/Choices';

export interface LinkValues {
  label: string;
  goalIds: string[];
  days: string;
}

/** Stands for a number of days that a draft would otherwise carry into tomorrow. */
const UNTIL_IEP_ENDS = 'iep';

export const daysOf = (choice: string, iep: Iep, today: CalendarDate): number =>
  choice === UNTIL_IEP_ENDS ? daysBetween(today, iep.endDate) : Number(choice);

export function lengthOptions(iep: Iep, today: CalendarDate): Option[] {
  const daysLeft = daysOf(UNTIL_IEP_ENDS, iep, today);
  return [
    { value: '7', label: 'A week' },
    { value: '30', label: 'A month' },
    { value: '90', label: '90 days' },
    ...(daysLeft > LONGEST_LINK_DAYS ? [{ value: '365', label: 'A year' }] : []),
    ...(daysLeft > 0 && daysLeft <= LONGEST_LINK_DAYS
      ? [{ value: UNTIL_IEP_ENDS, label: 'Until the IEP ends' }]
      : []),
  ].map((option) => ({ ...option, detail: formatDate(addDays(today, daysOf(option.value, iep, today))) }));
}
