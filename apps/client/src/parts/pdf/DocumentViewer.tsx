import type { Language } from '@iep/domain';
import type { Content } from '@iep/report';
import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMadeFile, type FileSubject } from '@/data';
import type { OutputFile } from '@/platform/files';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { PdfPages } from '@/ui/pdf/PdfPages';
import { Screen, useGutter } from '@/ui/Screen';
import { space, useColors, useLayout } from '@/ui/theme';
import { useAttempt } from '@/ui/Toast';
import { ReadingView } from './ReadingView';
import { VIEWER_WORDS, type ViewerWords } from './viewer-words';

const ZOOM_STEP = 0.5;
const MOST_ZOOM = 3;

interface FileProps {
  file: OutputFile;
  subject: FileSubject;
  onSaved: () => void;
  /** A button for changing what the document holds. */
  options?: ReactNode;
}

function FileActions({ file, subject, onSaved, options, words }: FileProps & { words: ViewerWords }) {
  const { wide } = useLayout();
  const attempt = useAttempt();
  const files = useMadeFile(subject);
  async function save() {
    if (await files.save(file)) onSaved();
  }
  return (
    <Row>
      {options}
      <Button icon="print" label={words.print} iconOnly={!wide} onPress={() => attempt(files.print(file))} />
      {files.canShare && (
        <Button
          icon="share"
          label={words.share}
          iconOnly={!wide && (Boolean(options) || words !== VIEWER_WORDS.en)}
          onPress={() => attempt(files.share(file))}
        />
      )}
      <Button
        kind="primary"
        icon="save"
        label={words.save}
        onPress={() => attempt(save())}
        style={!wide && { flex: 1 }}
      />
    </Row>
  );
}

interface ZoomProps {
  zoom: number;
  onChange: (zoom: number) => void;
  words: ViewerWords;
}

function ZoomButtons({ zoom, onChange, words }: ZoomProps) {
  return (
    <Row gap="none">
      <Button
        kind="plain"
        iconOnly
        icon="zoomOut"
        label={words.zoomOut}
        disabled={zoom <= 1}
        onPress={() => onChange(zoom - ZOOM_STEP)}
      />
      <Button
        kind="plain"
        iconOnly
        icon="zoomIn"
        label={words.zoomIn}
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
  content: Content | null;
  /** Shown above the pages. */
  notice?: ReactNode;
  /** Of the buttons. */
  language?: Language;
}

/** A whole screen that shows a PDF, and saves, shares or prints it. */
export function DocumentViewer(props: DocumentViewerProps) {
  const { file, subject, content, onSaved, options, notice, language = 'en', ...screen } = props;
  const words = VIEWER_WORDS[language];
  const gutter = useGutter('full');
  const [zoom, setZoom] = useState(1);
  const [reading, setReading] = useState(false);
  const { wide } = useLayout();
  const { sunken } = useColors();
  const fileActions = (
    <FileActions file={file} subject={subject} onSaved={onSaved} options={options} words={words} />
  );
  const actions = wide ? (
    <>
      <ZoomButtons zoom={zoom} onChange={setZoom} words={words} />
      {fileActions}
    </>
  ) : (
    content && (
      <Button
        kind="soft"
        icon={reading ? 'report' : 'largeText'}
        label={reading ? words.pages : words.largeText}
        onPress={() => setReading(!reading)}
        style={{ paddingHorizontal: space.md }}
      />
    )
  );
  return (
    <Screen {...screen} width="full" footer={!wide && fileActions} actions={actions}>
      {notice ? <View style={[gutter, { paddingBottom: space.sm }]}>{notice}</View> : null}
      {content && reading && !wide ? (
        <ReadingView content={content} />
      ) : (
        <View style={{ flex: 1, backgroundColor: sunken }}>
          <PdfPages bytes={file.bytes} zoom={wide ? zoom : 1} language={language} />
        </View>
      )}
    </Screen>
  );
}
