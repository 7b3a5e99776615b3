export interface MomentBoxProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`; blank when there is none. */
  value: string;
  /** The value is blank too while the box holds something that is no date, such as 30 February. */
  onChange: (value: string, isMistyped?: boolean) => void;
  invalid?: boolean;
}
