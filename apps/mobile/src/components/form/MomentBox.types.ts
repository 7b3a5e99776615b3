export interface MomentBoxProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`; blank when there is none. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}
