import { ReportingInput, type DateRange, type Planner, type ReportingPeriod } from '@iep/domain';
import type { ComponentType } from 'react';
import * as v from 'valibot';
import { ApiError, useActions, useCaseload, usePlanner, useSyncStatus } from '@/data';
import { haveSameDates } from '@/parts/issuing';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { Screen } from '@/ui/Screen';

export interface ReportingProps {
  reporting: Planner['reporting'];
  /** Applies one change to the periods as they now stand, so that it never undoes another device's. */
  changePeriods: (change: { add?: ReportingPeriod[]; remove?: DateRange }) => Promise<void>;
}

/** Gives a screen the user's reporting settings, and stands in for it while the device has none. */
export function withReporting(ReportingScreen: ComponentType<ReportingProps>) {
  return function WithReporting() {
    const { saveReporting } = useActions();
    const reporting = usePlanner()?.reporting;
    const { status } = useCaseload();
    const isOffline = useSyncStatus().state !== 'online';
    if (!reporting) {
      return (
        <Screen title="Periods and statuses" parent={paths.reports} width="form">
          <RecordsUnavailable status={status !== 'ready' ? status : isOffline ? 'unavailable' : 'loading'} />
        </Screen>
      );
    }

    const changePeriods: ReportingProps['changePeriods'] = async ({ add = [], remove }) => {
      // A period goes by its dates, so repeating a save adds nothing twice.
      const leaving = remove ? [...add, remove] : add;
      const staying = reporting.periods.filter(
        (each) => !leaving.some((other) => haveSameDates(each, other)),
      );
      const input = { ...reporting, version: reporting.version + 1, periods: [...staying, ...add] };
      await saveReporting(v.parse(ReportingInput, input)).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'conflict')) throw error;
        throw new Error('Your periods were just changed somewhere else. Try again to make this change too.');
      });
    };
    return <ReportingScreen reporting={reporting} changePeriods={changePeriods} />;
  };
}
