import type { FieldLabels } from '../FormField';

/** Values are local: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export interface DateFieldProps extends FieldLabels {
  mode: 'date' | 'time';
  initialValue: string | undefined;
  /** Offers to clear the value. */
  isOptional?: boolean;
  onChange: (value: string | undefined) => void;
}
