import { GRADES, groupBy, schoolYearOf, type Grade } from '@iep/domain';
import { agreed, contradict, TWO_STUDENTS_FIX, type Stated } from '../lines/stated';
import type { IepLines } from './ieps';

/** The latest grade. It may go up by one with a new IEP or a new school year, and in no other way. */
export function gradeOf(ieps: IepLines[]): Grade | null {
  let latest: Stated<Grade> | null = null;
  for (const { lines, startDate } of ieps) {
    const graded = lines.filter((line) => line.grade);
    const firstDate = graded.find((line) => line.date)?.date?.value ?? startDate;
    const years = groupBy(graded, ({ date }) => schoolYearOf(date?.value ?? firstDate));
    for (const year of [...years.keys()].sort()) {
      const grade = agreed(years.get(year)?.map((line) => line.grade) ?? [], TWO_STUDENTS_FIX);
      if (latest && grade && ![0, 1].includes(GRADES.indexOf(grade.value) - GRADES.indexOf(latest.value))) {
        contradict(grade, latest, TWO_STUDENTS_FIX);
      }
      latest = grade;
    }
  }
  return latest?.value ?? null;
}
