import { Badge, type BadgeProps } from '@/ui/status';
import type { ReviewState } from './work/review-state';

const LOOKS: Record<ReviewState, BadgeProps> = {
  new: { label: 'To review', icon: 'noData', tone: 'neutral' },
  started: { label: 'In progress', icon: 'edit', tone: 'accent' },
  unsaved: { label: 'Unsaved edits', icon: 'edit', tone: 'accent' },
  conflict: { label: 'Changed elsewhere', icon: 'alert', tone: 'danger' },
  data_changed: { label: 'Data changed', icon: 'alert', tone: 'caution' },
  confirmed: { label: 'Confirmed', icon: 'check', tone: 'good' },
  issued: { label: 'Issued', icon: 'mail', tone: 'good' },
  withdrawn: { label: 'No longer issued', icon: 'archive', tone: 'neutral' },
};

export const StateBadge = ({ state }: { state: ReviewState }) => <Badge {...LOOKS[state]} />;
