import { CalendarInput, type SchoolBreak } from '@iep/domain';
import type { ComponentType } from 'react';
import * as v from 'valibot';
import { ApiError, useActions, useCaseload, usePlanner, useSyncStatus } from '@/data';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { Screen } from '@/ui/Screen';

export interface CalendarProps {
  breaks: SchoolBreak[];
  /** Applies one change to the calendar as it now stands, so that it never undoes another device's. */
  change: (change: { add?: SchoolBreak[]; remove?: SchoolBreak }) => Promise<void>;
}

export const breakKey = ({ name, from, to }: SchoolBreak): string => `${from}/${to}/${name}`;

/** Gives a screen the user's calendar, and stands in for it while the device has none. */
export function withCalendar(CalendarScreen: ComponentType<CalendarProps>) {
  return function WithCalendar() {
    const { saveCalendar } = useActions();
    const calendar = usePlanner()?.calendar;
    const { status } = useCaseload();
    const isOffline = useSyncStatus().state !== 'online';
    if (!calendar) {
      return (
        <Screen title="School calendar" parent={paths.settings} width="form">
          <RecordsUnavailable status={status !== 'ready' ? status : isOffline ? 'unavailable' : 'loading'} />
        </Screen>
      );
    }

    const change: CalendarProps['change'] = async ({ add = [], remove }) => {
      // What is added leaves first, so that repeating a save adds nothing twice.
      const leaving = new Set([...add, ...(remove ? [remove] : [])].map(breakKey));
      const breaks = [...calendar.breaks.filter((each) => !leaving.has(breakKey(each))), ...add];
      await saveCalendar(v.parse(CalendarInput, { version: calendar.version + 1, breaks })).catch(
        (error: unknown) => {
          if (!(error instanceof ApiError && error.code === 'conflict')) throw error;
          throw new Error(
            'Your calendar was just changed somewhere else. Try again to make this change too.',
          );
        },
      );
    };
    return <CalendarScreen breaks={calendar.breaks} change={change} />;
  };
}
