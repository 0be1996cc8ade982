import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useDrafts } from '@/data';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { canShareFiles, printPdf, saveFile, shareFile, type OutputFile } from '@/platform/files';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { PdfPages } from '@/ui/pdf/PdfPages';
import { Screen } from '@/ui/Screen';
import { space, useColors, useLayout } from '@/ui/theme';
import { useAttempt, useToast } from '@/ui/Toast';
import { ReadingView } from './ReadingView';
import { notesKey } from './report-values';
import { useGeneratedReport } from './ReportLayout';

const ZOOM_STEP = 0.5;
const MOST_ZOOM = 3;

function FileActions({ file, studentId }: { file: OutputFile; studentId: string }) {
  const drafts = useDrafts();
  const toast = useToast();
  const { wide } = useLayout();
  const attempt = useAttempt();
  async function save() {
    if (!(await saveFile(file))) return;
    drafts.remove(notesKey(studentId));
    toast({ message: 'Report saved' });
  }
  return (
    <Row>
      <Button icon="print" label="Print" iconOnly={!wide} onPress={() => attempt(printPdf(file))} />
      {canShareFiles() && <Button icon="share" label="Share" onPress={() => attempt(shareFile(file))} />}
      <Button
        kind="primary"
        icon="save"
        label="Save PDF"
        onPress={() => attempt(save())}
        style={!wide && { flex: 1 }}
      />
    </Row>
  );
}

function PdfViewer({ record }: RecordProps) {
  const [file] = useGeneratedReport();
  const [zoom, setZoom] = useState(1);
  const [reading, setReading] = useState(false);
  const { wide } = useLayout();
  const { sunken } = useColors();
  const name = useStudentLabel(record.student);
  const builder = paths.report(record.student.id);
  if (!file) return <Redirect href={builder} />;
  const fileActions = <FileActions file={file} studentId={record.student.id} />;
  return (
    <Screen
      title={name}
      subtitle="Progress report"
      parent={builder}
      width="full"
      footer={!wide && fileActions}
      actions={
        <>
          {!wide && (
            <Button
              kind="soft"
              icon={reading ? 'report' : 'largeText'}
              label={reading ? 'Pages' : 'Large text'}
              onPress={() => setReading(!reading)}
              style={{ paddingHorizontal: space.md }}
            />
          )}
          {wide && (
            <Row gap="none">
              <Button
                kind="plain"
                iconOnly
                icon="zoomOut"
                label="Zoom out"
                disabled={zoom <= 1}
                onPress={() => setZoom(zoom - ZOOM_STEP)}
              />
              <Button
                kind="plain"
                iconOnly
                icon="zoomIn"
                label="Zoom in"
                disabled={zoom >= MOST_ZOOM}
                onPress={() => setZoom(zoom + ZOOM_STEP)}
              />
            </Row>
          )}
          {wide && fileActions}
        </>
      }
    >
      {reading && !wide ? (
        <ReadingView model={file.model} />
      ) : (
        <View style={{ flex: 1, backgroundColor: sunken }}>
          <PdfPages bytes={file.bytes} zoom={wide ? zoom : 1} />
        </View>
      )}
    </Screen>
  );
}

export const PdfViewerScreen = withRecord(PdfViewer);
