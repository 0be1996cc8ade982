import type { ReportStatus } from '@iep/domain';
import { STATUS_MARK, STATUS_MARK_PATHS, type Block, type Cell, type Content, type Table } from '@iep/report';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Chart } from '@/ui/chart/GoalChart';
import { Column, Divider } from '@/ui/layout';
import { QrCode } from '@/ui/QrCode';
import { useGutter } from '@/ui/Screen';
import { StyledText, Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

/** The PDF's 14 points. */
const READING_SIZE = { fontSize: 19, lineHeight: 28 };

const HEADINGS = { 1: 'display', 2: 'title', 3: 'subtitle' } as const;
const TONES = { muted: 'muted', accent: 'accent', notice: 'caution' } as const;

function Marked({ status, children }: { status: ReportStatus; children: ReactNode }) {
  const { size, lineWidth } = STATUS_MARK;
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm }}>
      <Svg
        aria-hidden
        width={READING_SIZE.fontSize}
        height={READING_SIZE.fontSize}
        viewBox={`0 0 ${size} ${size}`}
      >
        <Path
          d={STATUS_MARK_PATHS[status]}
          fill="none"
          stroke={useColors().text}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
}

function CellText({ cell: { text, detail, bold, mark }, caption }: { cell: Cell; caption?: string }) {
  const words = (
    <Text style={READING_SIZE}>
      {caption && !mark && <Text color="muted" style={READING_SIZE}>{`${caption}: `}</Text>}
      <Text variant={bold || !caption ? 'strong' : 'body'} style={READING_SIZE}>
        {text}
      </Text>
      {detail && ` (${detail})`}
    </Text>
  );
  return mark ? <Marked status={mark}>{words}</Marked> : words;
}

/** A phone has no room for columns, so each cell takes a line. */
function StackedTable({ table: { columns, rows, look } }: { table: Table }) {
  return rows.map(({ cells, note }, row) => (
    <Column key={row} gap="none">
      {look === 'ruled' && (
        <Column style={{ marginBottom: space.md }}>
          <Divider />
        </Column>
      )}
      {look === 'plain' ? (
        <CellText cell={cells[1] ?? { text: '' }} caption={cells[0]?.text} />
      ) : (
        cells.map(
          (cell, index) =>
            cell.text !== '' && (
              <CellText
                key={index}
                cell={cell}
                caption={look === 'ruled' && index === 0 ? undefined : columns[index]?.caption}
              />
            ),
        )
      )}
      {note && (
        <Text color="muted" style={READING_SIZE}>
          {note}
        </Text>
      )}
    </Column>
  ));
}

function BlockView({ block }: { block: Block }): ReactElement {
  switch (block.kind) {
    case 'heading':
      return (
        <Text
          variant={HEADINGS[block.level]}
          level={block.level === 1 ? 2 : 3}
          style={block.level > 1 && { marginTop: space.lg }}
        >
          {block.text}
        </Text>
      );
    case 'paragraph':
      return <StyledText spans={block.spans} color={block.tone && TONES[block.tone]} style={READING_SIZE} />;
    case 'status':
      return (
        <Marked status={block.status}>
          <Text variant="strong" style={READING_SIZE}>
            {block.label}
          </Text>
        </Marked>
      );
    case 'qr':
      return <QrCode text={block.text} label={block.description} />;
    case 'table':
      return <StackedTable table={block} />;
    case 'figure':
      return <Chart chart={block.chart} height={220} />;
  }
}

/** A document's own words and figures at full size, for a screen on which a whole page is too small to read. */
export function ReadingView({ content: { blocks, key, language } }: { content: Content }) {
  // One item a row, so that a year of entries is drawn only near the view.
  const items = [...blocks, ...key].flatMap((block): Block[] =>
    block.kind === 'table' && block.look === 'ruled'
      ? block.rows.map((row) => ({ ...block, rows: [row] }))
      : [block],
  );
  return (
    <FlatList
      tabIndex={0}
      // The first is for VoiceOver, and the second for browsers.
      {...{ accessibilityLanguage: language, lang: language }}
      data={items}
      initialNumToRender={20}
      contentContainerStyle={[useGutter(), { paddingBottom: space.xl }]}
      renderItem={({ item }) => (
        <Column gap="xs" style={{ paddingTop: space.md }}>
          <BlockView block={item} />
        </Column>
      )}
    />
  );
}
