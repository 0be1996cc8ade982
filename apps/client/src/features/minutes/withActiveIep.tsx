import { activeIep, canEditStudent, type Iep } from '@iep/domain';
import type { ComponentType } from 'react';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';

export interface IepProps extends RecordProps {
  iep: Iep;
}

/** Opens an editor only for the case manager, on an active IEP. */
export const withActiveIep = (Editor: ComponentType<IepProps>) =>
  behindPaywall(
    withRecord(function WithActiveIep({ record }) {
      const iep = activeIep(record);
      if (iep && canEditStudent(record)) return <Editor key={iep.id} record={record} iep={iep} />;
      return (
        <DeadEnd
          parent={paths.minutes(record.student.id)}
          title="Read-only"
          message={
            iep ? 'Only the case manager can change services and accommodations.' : 'This IEP is archived.'
          }
        />
      );
    }),
  );
