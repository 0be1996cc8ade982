import { canRecord } from '@iep/domain';
import { paths } from '@/parts/paths';
import { SectionHeading } from '@/parts/SectionHeading';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Column, RowGroup } from '@/ui/layout';
import { space, useLayout } from '@/ui/theme';
import { LinkRow } from './LinkRow';

export function LinkList({ record }: RecordProps) {
  const { wide } = useLayout();
  if (!canRecord(record) && record.links.length === 0) return null;
  return (
    <Column gap="md" style={{ marginTop: space.sm }}>
      <SectionHeading
        title="Recording links"
        about="A classroom teacher or aide records on goals that you choose. They need no account, and can read no entries."
      />
      {record.links.length > 0 && (
        <RowGroup>
          {record.links.map((link) => (
            <LinkRow key={link.id} record={record} link={link} />
          ))}
        </RowGroup>
      )}
      {canRecord(record) && (
        <Button
          kind="soft"
          icon="qr"
          label="New recording link"
          href={paths.newLink(record.student.id)}
          style={wide && { alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
}
