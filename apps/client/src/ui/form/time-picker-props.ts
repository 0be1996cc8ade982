export interface TimePickerProps {
  label: string;
  /** `HH:MM`, or empty when no time is chosen. */
  value: string;
  onChange: (time: string) => void;
  error?: string;
  messageId: string;
  focusRef: (element: unknown) => void;
}
