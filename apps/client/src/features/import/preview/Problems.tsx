import { countOf, formatNumber } from '@iep/domain';
import type { Interpretation } from '@iep/sheets';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Heading } from '../Heading';
import type { Readers } from '../source/source';

const FIRST_SHOWN = 3;
const MORE_AT_ONCE = 50;

interface LinesProps {
  lines: string[];
  /** Including those that have no line. */
  count: number;
  kind: 'problem' | 'note';
}

function Lines({ lines, count, kind }: LinesProps) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const more = Math.min(lines.length - shown, MORE_AT_ONCE);
  return (
    <Card gap="md">
      {lines.slice(0, shown).map((line, index) => (
        <Row key={index} align="flex-start">
          {kind === 'problem' ? <Icon name="alert" color="caution" /> : <Icon name="info" color="muted" />}
          <Text variant="small" style={{ flex: 1 }}>
            {line}
          </Text>
        </Row>
      ))}
      {more > 0 ? (
        <Button
          kind="soft"
          label={`Show ${countOf(more, `more ${kind}`)}`}
          onPress={() => setShown(shown + more)}
        />
      ) : (
        count > lines.length && (
          <Text variant="small" color="muted">
            {`And ${formatNumber(count - lines.length)} more. So many usually means that a column is misread.`}
          </Text>
        )
      )}
    </Card>
  );
}

interface ProblemsProps {
  reading: Interpretation;
  /** Why something sound cannot go to the student that it was matched with. */
  refusals: string[];
  readers: Readers;
}

export function Problems({ reading, refusals, readers: { describeProblem } }: ProblemsProps) {
  const count = reading.problemCount + refusals.length;
  if (count === 0) return null;
  return (
    <>
      <Heading>{`Left out: ${countOf(count, 'problem')}`}</Heading>
      <Lines kind="problem" count={count} lines={[...refusals, ...reading.problems.map(describeProblem)]} />
    </>
  );
}

export function Notes({ reading: { notices }, readers }: Omit<ProblemsProps, 'refusals'>) {
  if (notices.length === 0) return null;
  return (
    <>
      <Heading>Worth checking</Heading>
      <Lines kind="note" count={notices.length} lines={notices.map(readers.describeProblem)} />
    </>
  );
}
