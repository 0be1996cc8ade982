import { ACCESS_KIND_LABELS, formatInstant, type AccessEvent, type AccessKind } from '@iep/domain';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { Icon, type IconName } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Cell } from '@/ui/table';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';

export const EVENT_COLUMNS = {
  when: { caption: 'When', size: { width: 196 } },
  who: { caption: 'Who', size: { flex: 1 } },
  kind: { caption: 'Kind', size: { width: 140 } },
  what: { caption: 'What', size: { flex: 3 } },
};

const ICONS: Record<AccessKind, IconName> = {
  viewed: 'viewed',
  changed: 'edit',
  downloaded: 'save',
  exported: 'report',
  shared: 'invite',
};

const FIRST_CHANGES = 2;
/** Past this, the device was offline or its clock is wrong, and both times are shown. */
const LATE = 10 * 60_000;
const PADDING = { paddingHorizontal: space.lg, paddingVertical: space.md };

function changeLine({ field, before, after }: AccessEvent['changes'][number]): string {
  if (before === null) return `${field}: ${after}`;
  return after === null ? `${field}: was ${before}` : `${field}: from ${before} to ${after}`;
}

function What({ summary, changes }: AccessEvent) {
  const [isOpen, setIsOpen] = useState(false);
  const canFold = changes.length > FIRST_CHANGES + 1;
  return (
    <>
      <Text>{summary}</Text>
      {(canFold && !isOpen ? changes.slice(0, FIRST_CHANGES) : changes).map((change) => (
        <Text key={change.field} variant="small">
          {changeLine(change)}
        </Text>
      ))}
      {canFold && (
        <Button
          kind="plain"
          label={isOpen ? 'Show less' : `Show ${changes.length - FIRST_CHANGES} more`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={{ alignSelf: 'flex-start', marginLeft: -space.sm }}
        />
      )}
    </>
  );
}

const Aside = ({ children }: { children: string | false | null }) =>
  children ? (
    <Text variant="small" color="muted">
      {children}
    </Text>
  ) : null;

export function EventRow({ event }: { event: AccessEvent }) {
  const { twoPanes } = useLayout();
  const { at, receivedAt, name, role, kind } = event;
  const received =
    Math.abs(Date.parse(receivedAt) - Date.parse(at)) > LATE && `Received ${formatInstant(receivedAt)}`;
  const icon = <Icon name={ICONS[kind]} color="muted" />;

  if (twoPanes) {
    return (
      <Row gap="lg" align="flex-start" style={PADDING}>
        <Cell column={EVENT_COLUMNS.when}>
          <Text>{formatInstant(at)}</Text>
          <Aside>{received}</Aside>
        </Cell>
        <Cell column={EVENT_COLUMNS.who}>
          <Text>{name ?? role}</Text>
          <Aside>{name && role}</Aside>
        </Cell>
        <Cell column={EVENT_COLUMNS.kind}>
          <Row>
            {icon}
            <Text>{ACCESS_KIND_LABELS[kind]}</Text>
          </Row>
        </Cell>
        <Cell column={EVENT_COLUMNS.what}>
          <What {...event} />
        </Cell>
      </Row>
    );
  }
  return (
    <Row gap="md" align="flex-start" style={PADDING}>
      {icon}
      <Column grow gap="none">
        <Text variant="strong">
          {name ?? role}
          {name && <Text variant="small" color="muted">{`  ${role}`}</Text>}
        </Text>
        <What {...event} />
        <Aside>{formatInstant(at)}</Aside>
        <Aside>{received}</Aside>
      </Column>
    </Row>
  );
}
