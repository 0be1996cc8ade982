import type { Content } from '@iep/report';
import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { canShareFiles, printPdf, saveFile, shareFile, type OutputFile } from '@/platform/files';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { PdfPages } from '@/ui/pdf/PdfPages';
import { Screen } from '@/ui/Screen';
import { space, useColors, useLayout } from '@/ui/theme';
import { useAttempt } from '@/ui/Toast';
import { ReadingView } from './ReadingView';

const ZOOM_STEP = 0.5;
const MOST_ZOOM = 3;

interface FileProps {
  file: OutputFile;
  onSaved: () => void;
  /** A button for changing what the document holds. */
  options?: ReactNode;
}

function FileActions({ file, onSaved, options }: FileProps) {
  const { wide } = useLayout();
  const attempt = useAttempt();
  async function save() {
    if (await saveFile(file)) onSaved();
  }
  return (
    <Row>
      {options}
      <Button icon="print" label="Print" iconOnly={!wide} onPress={() => attempt(printPdf(file))} />
      {canShareFiles() && (
        <Button
          icon="share"
          label="Share"
          iconOnly={!wide && Boolean(options)}
          onPress={() => attempt(shareFile(file))}
        />
      )}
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

function ZoomButtons({ zoom, onChange }: { zoom: number; onChange: (zoom: number) => void }) {
  return (
    <Row gap="none">
      <Button
        kind="plain"
        iconOnly
        icon="zoomOut"
        label="Zoom out"
        disabled={zoom <= 1}
        onPress={() => onChange(zoom - ZOOM_STEP)}
      />
      <Button
        kind="plain"
        iconOnly
        icon="zoomIn"
        label="Zoom in"
        disabled={zoom >= MOST_ZOOM}
        onPress={() => onChange(zoom + ZOOM_STEP)}
      />
    </Row>
  );
}

interface DocumentViewerProps extends FileProps {
  title: string;
  subtitle: string;
  parent: Href;
  /** What the file was made from, which a phone can show as large text. */
  content: Content;
}

/** A whole screen that shows a PDF, and saves, shares or prints it. */
export function DocumentViewer({ file, content, onSaved, options, ...screen }: DocumentViewerProps) {
  const [zoom, setZoom] = useState(1);
  const [reading, setReading] = useState(false);
  const { wide } = useLayout();
  const { sunken } = useColors();
  const fileActions = <FileActions file={file} onSaved={onSaved} options={options} />;
  const actions = wide ? (
    <>
      <ZoomButtons zoom={zoom} onChange={setZoom} />
      {fileActions}
    </>
  ) : (
    <Button
      kind="soft"
      icon={reading ? 'report' : 'largeText'}
      label={reading ? 'Pages' : 'Large text'}
      onPress={() => setReading(!reading)}
      style={{ paddingHorizontal: space.md }}
    />
  );
  return (
    <Screen {...screen} width="full" footer={!wide && fileActions} actions={actions}>
      {reading && !wide ? (
        <ReadingView content={content} />
      ) : (
        <View style={{ flex: 1, backgroundColor: sunken }}>
          <PdfPages bytes={file.bytes} zoom={wide ? zoom : 1} />
        </View>
      )}
    </Screen>
  );
}
