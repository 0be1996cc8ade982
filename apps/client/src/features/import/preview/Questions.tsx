import { countOf } from '@iep/domain';
import type { Question } from '@iep/sheets';
import { useCaseload } from '@/data';
import { gradeOf, joinDetails, studentLabel } from '@/parts/student-labels';
import { Choices, type Option } from '@/ui/form/Choices';
import { Icon } from '@/ui/Icon';
import { Column, Row, RowGroup } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Heading } from '../Heading';
import { NEW_STUDENT, type FoundStudent } from './found-students';
import type { Selection } from './useSelection';

const SKIP = 'skip';
const MOST_OPEN = 10;

interface Ask {
  id: string;
  text: string;
  place: string;
  options: Option[];
  value: string | null;
  onChange: (value: string) => void;
}

function AskRow({ text, place, options, value, onChange }: Ask) {
  return (
    <Column gap="md" style={{ padding: space.lg }}>
      <Row align="flex-start">
        <Icon name={value ? 'check' : 'unclear'} color={value ? 'good' : 'caution'} size={24} />
        <Column grow gap="none">
          <Text variant="strong">{text}</Text>
          <Text variant="small" color="muted">
            {place}
          </Text>
        </Column>
      </Row>
      <Choices label={text} options={options} value={value ?? ''} onChange={onChange} />
    </Column>
  );
}

interface QuestionsProps {
  questions: Question[];
  answers: Record<string, string>;
  onAnswer: (id: string, value: string) => void;
  selection: Selection;
}

/** What the sheet leaves open, and then the students who might already be on the caseload. */
export function Questions({ questions, answers, onAnswer, selection }: QuestionsProps) {
  const { records } = useCaseload();

  const askAboutCell = ({ id, text, subject, cell, options }: Question): Ask => ({
    id,
    text,
    options,
    place: joinDetails(subject, cell.tab, `Row ${cell.row}`, cell.column),
    value: answers[id] ?? null,
    onChange: (value) => onAnswer(id, value),
  });

  const askAboutMatch = (foundStudent: FoundStudent): Ask => ({
    id: `match ${foundStudent.key}`,
    text: `Is ${foundStudent.writtenName} already on your caseload?`,
    place: joinDetails(
      foundStudent.record.student.grade && `${gradeOf(foundStudent.record.student)} in the file`,
      foundStudent.record.student.school,
      foundStudent.mayBeElsewhere &&
        'A colleague manages a student like this one. Only they can import to that student.',
    ),
    options: [
      ...records
        .filter(({ student }) => foundStudent.candidates.includes(student.id))
        .map(({ student }) => ({
          value: student.id,
          label: `Yes, ${studentLabel(student, records)}`,
          detail: joinDetails(gradeOf(student), student.school),
        })),
      { value: NEW_STUDENT, label: 'No, a new student' },
      { value: SKIP, label: 'Skip' },
    ],
    value: selection.isSelected(foundStudent) ? selection.matchOf(foundStudent) : SKIP,
    onChange: (value) =>
      value === SKIP ? selection.select([foundStudent], false) : selection.setMatch(foundStudent, value),
  });

  const uncertain = selection.foundStudents.filter(
    (foundStudent) =>
      foundStudent.proposedMatch === null &&
      (foundStudent.startsSelected || selection.isSelected(foundStudent)),
  );
  const asks = [...questions.map(askAboutCell), ...uncertain.map(askAboutMatch)];
  if (asks.length === 0) return null;
  const later = new Set(asks.filter(({ value }) => value === null).slice(MOST_OPEN));
  return (
    <>
      <Heading>Questions</Heading>
      <RowGroup>
        {asks
          .filter((ask) => !later.has(ask))
          .map((ask) => (
            <AskRow key={ask.id} {...ask} />
          ))}
      </RowGroup>
      {later.size > 0 && (
        <Text variant="small" color="muted">
          {`${countOf(later.size, 'more question')} will follow as you answer.`}
        </Text>
      )}
    </>
  );
}
