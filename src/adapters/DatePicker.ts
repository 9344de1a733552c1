import type {ComponentType} from 'react';

/** Dates are calendar dates in the format `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  maximumDate?: string;
  /** A BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange: (date: string) => void;
  /** The picker closed itself; the parent must unmount it. */
  onClose: () => void;
}

/** Mounted below its field while open: inline wheels on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
