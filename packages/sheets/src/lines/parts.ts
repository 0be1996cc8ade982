import { groupBy, splitMinutes } from '@iep/domain';
import { hasUnread, type Line, type Statements } from './lines';

function merged({ parts, ...line }: Line, part: Statements): Line {
  const unread = line.unread || part.unread ? [...(line.unread ?? []), ...(part.unread ?? [])] : undefined;
  const cell: Line['cell'] = (column) =>
    column === 'date' && part.date ? part.date.cell : line.cell(column);
  return { ...line, ...part, unread, cell };
}

/** A response is one session: its minutes are divided among its goals, and it is missed only once. */
function sessionLines(line: Line, parts: Statements[]): Line[] {
  const { minutes, note, missed: absence, ...shared } = line;
  const cell = line.cell('date');
  const session = { ...shared, sessionKey: { cell, value: `${cell.tab}\n${cell.row}` } };
  const taught = parts.filter((part) => part.score ?? hasUnread(part, ['score']));
  const missed = parts.find((part) => part.missed);
  const carriers = taught.length > 0 ? taught : [missed ?? { missed: absence }];
  const shares = splitMinutes(minutes?.value ?? 0, carriers.length);
  const carried = new Set(carriers);
  return [
    ...carriers.map((part, at) =>
      merged(session, {
        ...part,
        minutes: minutes && { cell: minutes.cell, value: shares[at] ?? 0 },
        note: at === 0 ? note : undefined,
      }),
    ),
    ...parts
      .filter((part) => !carried.has(part) && (part.missed ?? !part.unread))
      .map((part) => merged(session, part === missed ? part : { goal: part.goal })),
  ].filter((each) => !hasUnread(each, ['goal']));
}

/** A grid's minutes, on a day with an absence and no score, are those of the missed session. */
function withMinutesMissed(lines: Line[]): Line[] {
  const inGrids = lines.filter(({ source, date }) => source.layout === 'grid' && date);
  const moved = new Set<Line>();
  for (const day of groupBy(inGrids, ({ source, date }) => `${source.tab.name}\n${date?.value}`).values()) {
    const [missed, timed] = [day.find((line) => line.missed), day.find((line) => line.minutes)];
    if (!missed || !timed || day.some((line) => line.score ?? hasUnread(line, ['score']))) continue;
    missed.minutes = timed.minutes;
    moved.add(timed);
  }
  return lines.filter((line) => !moved.has(line));
}

/** Gives each score in a row of a grid or a form a line of its own. */
export function withParts(lines: Line[]): Line[] {
  const spread = lines.flatMap((line) => {
    const { parts, source, cell, recordedBy } = line;
    if (!parts) return line;
    if (source.layout === 'form') return sessionLines(line, parts);
    return parts.map((part) =>
      merged((part.minutes ?? part.attendance) ? { source, cell, recordedBy } : line, part),
    );
  });
  return withMinutesMissed(spread);
}
