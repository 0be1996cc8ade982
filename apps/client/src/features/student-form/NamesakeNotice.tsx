import { haveSameName, studentName } from '@iep/domain';
import { useWatch, type Control } from 'react-hook-form';
import { useCaseload } from '@/data';
import { Notice } from '@/ui/status';
import type { StudentValues } from './student-values';

export function NamesakeNotice({ control }: { control: Control<StudentValues, unknown, unknown> }) {
  const [id, firstName, lastInitial] = useWatch({ control, name: ['id', 'firstName', 'lastInitial'] });
  const typed = { firstName: firstName.trim(), lastInitial: lastInitial.trim().replace(/\.$/, '') };
  const namesake = useCaseload().records.find(
    ({ student }) => student.id !== id && haveSameName(student, typed),
  );
  if (!namesake) return null;
  return (
    <Notice
      tone="caution"
      message={`You already have a student called ${studentName(namesake.student)} If this is another child, their grade, school or district ID will be shown to tell them apart.`}
    />
  );
}
