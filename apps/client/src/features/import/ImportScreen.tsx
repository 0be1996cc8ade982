import { useState } from 'react';
import { useCaseload } from '@/data';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { behindPaywall } from '@/parts/subscription';
import type { PickedFile } from '@/platform/pick-file';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { Heading } from './Heading';
import { Preview } from './preview/Preview';
import { Progress } from './Progress';
import { EarlierImports } from './run/EarlierImports';
import { FileTarget } from './source/FileTarget';
import { PasteDialog } from './source/PasteDialog';
import { openFile, openPasted } from './source/source';
import { OPENING_STEPS, useOpening } from './source/useOpening';

const shapes = (
  <RowGroup>
    <ListRow icon="caseload" title="A roster" detail="Your own list, or a district’s export" />
    <ListRow icon="goal" title="A list of goals" detail="Targets and mastery are read from the wording" />
    <ListRow
      icon="activity"
      title="Data"
      detail="One row an entry, dates across the columns, or form responses"
    />
  </RowGroup>
);

function Import() {
  const { status } = useCaseload();
  const { opening, open, close, refuse } = useOpening();
  const [isPasting, setIsPasting] = useState(false);
  const [cells, setCells] = useState('');

  function openFiles([file, another]: PickedFile[]) {
    setIsPasting(false);
    if (another) refuse('Import one file at a time.');
    else if (file) open(() => openFile(file));
  }

  function openCells() {
    setIsPasting(false);
    open(() => openPasted(cells));
  }

  if (status === 'ready' && opening && 'source' in opening) return <Preview {...opening} onClose={close} />;
  return (
    <Screen title="Import" parent={paths.caseload} width="form">
      {status !== 'ready' ? (
        <RecordsUnavailable status={status} />
      ) : (
        <ScreenBody width="form">
          {opening && 'problem' in opening && <Notice tone="danger" message={opening.problem} />}
          {opening && 'step' in opening ? (
            <Progress
              title={`Step ${opening.step + 1} of ${OPENING_STEPS.length}: ${OPENING_STEPS[opening.step]}`}
              detail="A very large file can hold the screen still for a while. Nothing is saved yet."
              done={opening.step}
              total={OPENING_STEPS.length}
              onCancel={close}
            />
          ) : (
            <FileTarget onFiles={openFiles}>
              <Button icon="paste" label="Paste cells" onPress={() => setIsPasting(true)} />
            </FileTarget>
          )}
          <Notice
            icon="private"
            message="The file is read on this device. Of students’ names, only first names and last initials leave it. Birth dates, addresses and other unused columns never do."
          />
          <EarlierImports />
          <Heading>What works</Heading>
          {shapes}
        </ScreenBody>
      )}
      {isPasting && (
        <PasteDialog
          cells={cells}
          onChange={setCells}
          onSubmit={openCells}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Screen>
  );
}

export const ImportScreen = behindPaywall(Import);
