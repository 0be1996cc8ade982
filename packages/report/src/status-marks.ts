import type { ReportStatus } from '@iep/domain';

/** The side of the square that a mark is drawn in, and the weight of its line. */
export const STATUS_MARK = { size: 16, lineWidth: 1.9 };

/** SVG paths to stroke. They differ in shape, so that they survive a photocopier. */
export const STATUS_MARK_PATHS: Record<ReportStatus, string> = {
  mastered: 'M2 8.5L6.2 12.7L14 3.5',
  sufficient: 'M3 13L13 3M5.5 3H13V10.5',
  insufficient: 'M8 1.5L15 14H1ZM8 6.8V9M8 11.6V11.7',
  no_progress: 'M2 5.5H14M2 10.5H14',
  not_introduced: 'M2.5 8A5.5 5.5 0 0 1 13.5 8A5.5 5.5 0 0 1 2.5 8Z',
  not_enough_data: 'M4.5 5C4.5 0.8 11.5 0.8 11.5 5C11.5 7.5 8 7.5 8 10.3M8 13.9V14',
};
