import type { Measure, Place, Tally, TallyGoal } from '@iep/domain';
import { StyleSheet } from 'react-native';

export interface ControlProps {
  place: Place;
  tally: Tally;
  measure: Measure;
  goal: TallyGoal;
  /** A whole card, a row of a group, or a row of a large group. */
  size: 'full' | 'row' | 'tight';
}

export const { FILL, TIGHT } = StyleSheet.create({
  FILL: { flex: 1 },
  /** The height of a large group's buttons. */
  TIGHT: { minHeight: 56 },
});
