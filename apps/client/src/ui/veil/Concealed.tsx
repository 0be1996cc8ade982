import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

export interface ConcealedProps {
  when: boolean;
  style: ViewStyle;
  children: ReactNode;
}

/** Not `display: none`, which may take down native views, and an open dialog with them. */
export function Concealed({ when, style, children }: ConcealedProps) {
  return (
    <View collapsable={false} aria-hidden={when} style={when ? [StyleSheet.absoluteFill, GONE] : style}>
      {children}
    </View>
  );
}

const GONE: ViewStyle = { opacity: 0, pointerEvents: 'none' };
