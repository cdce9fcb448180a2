/** The system's date and time picker. It is open while mounted. Timestamps are epoch milliseconds. */
export interface DateTimePickerProps {
  timestamp: number;
  minTimestamp: number;
  maxTimestamp: number;
  /** BCP 47. */
  locale: string;
  /** iOS calls it for each change of its inline picker, Android once after its two dialogs. */
  onChange: (timestamp: number) => void;
  /** Android's dialogs have closed, with or without a change. */
  onDismiss: () => void;
}
