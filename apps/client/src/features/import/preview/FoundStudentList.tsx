import { formatNumber } from '@iep/domain';
import { useState, type ReactNode } from 'react';
import { NoStudentsMatch, StudentSearch } from '@/parts/student-search';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Column, Row } from '@/ui/layout';
import { EmptyState, Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { Heading } from '../Heading';
import { FoundStudentRow } from './FoundStudentRow';
import { searchFoundStudents } from './found-students';
import type { Selection } from './useSelection';

const FEWEST_TO_SEARCH = 9;

const nobody = (
  <EmptyState
    icon="caseload"
    title="No students found yet"
    message="Answer any questions, and check the layout and columns under How it was read."
  />
);

/** The file's students. `children` come first, and scroll with them. */
export function FoundStudentList({ selection, children }: { selection: Selection; children: ReactNode }) {
  const { foundStudents, selected, select } = selection;
  const [query, setQuery] = useState('');
  const [openKey, setOpenKey] = useState<string | null>(null);
  const shown = searchFoundStudents(foundStudents, query);
  return (
    <CardList
      items={shown}
      keyOf={({ key }) => key}
      renderItem={(foundStudent) => (
        <FoundStudentRow
          foundStudent={foundStudent}
          selection={selection}
          isOpen={foundStudent.key === openKey}
          onToggle={() => setOpenKey(foundStudent.key === openKey ? null : foundStudent.key)}
        />
      )}
      empty={foundStudents.length > 0 ? <NoStudentsMatch /> : nobody}
      header={
        <Column gap="none">
          <Column>
            {children}
            {foundStudents.length > 0 && <Heading>Students</Heading>}
            {foundStudents.some(({ startsSelected }) => !startsSelected) && (
              <Notice message="This roster is long, so it starts unselected. Search for your students and select them." />
            )}
            {(foundStudents.length >= FEWEST_TO_SEARCH || query !== '') && (
              <StudentSearch query={query} onChange={setQuery} />
            )}
          </Column>
          {foundStudents.length > 0 && (
            <Row>
              <Text variant="small" color="muted" style={{ flex: 1 }}>
                {`${formatNumber(selected.length)} of ${formatNumber(foundStudents.length)} selected`}
              </Text>
              <Button
                kind="plain"
                label={query.trim() ? 'Select these' : 'Select all'}
                onPress={() => select(shown, true)}
              />
              <Button
                kind="plain"
                label="None"
                aria-label="Select none"
                onPress={() => select(foundStudents, false)}
              />
            </Row>
          )}
        </Column>
      }
    />
  );
}
