import { countOf } from '@iep/domain';
import type { TabReading } from '@iep/sheets';
import { useState } from 'react';
import { joinDetails } from '@/parts/student-labels';
import { Icon } from '@/ui/Icon';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Heading } from '../Heading';
import type { Readers } from '../source/source';
import { TabDetails } from './TabDetails';
import type { ChangeTab } from './useReading';

interface TabsProps {
  tabs: TabReading[];
  readers: Readers;
  /** Whether there is room or reason to show a lone tab's columns at once. */
  startsOpen: boolean;
  onChange: ChangeTab;
}

export function Tabs({ tabs, readers, startsOpen, onChange }: TabsProps) {
  const [openName, setOpenName] = useState(startsOpen && tabs.length === 1 ? tabs[0]?.name : undefined);
  return (
    <>
      <Heading>How it was read</Heading>
      <RowGroup>
        {tabs.flatMap((tab) => {
          const isOpen = tab.name === openName;
          const unused = tab.columns.filter(({ meaning }) => meaning === 'unused').length;
          const isRead = tab.layout !== 'skip';
          return [
            <ListRow
              key={`tab ${tab.name}`}
              icon="sheet"
              title={tab.name || 'Columns'}
              detail={joinDetails(
                tab.hidden && 'Hidden tab',
                readers.LAYOUT_LABELS[tab.layout],
                isRead && tab.dates && `dates ${tab.dates.order}`,
                isRead && unused > 0 && `${countOf(unused, 'column stays', 'columns stay')} on this device`,
              )}
              aria-expanded={isOpen}
              trailing={<Icon name={isOpen ? 'collapse' : 'expand'} color="muted" />}
              onPress={() => setOpenName(isOpen ? undefined : tab.name)}
            />,
            isOpen && (
              <TabDetails
                key={`details ${tab.name}`}
                tab={tab}
                readers={readers}
                onChange={(change) => onChange(tab.name, change)}
              />
            ),
          ];
        })}
      </RowGroup>
    </>
  );
}
