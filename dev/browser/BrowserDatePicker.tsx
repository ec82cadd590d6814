import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';

import type { DatePickerProps } from '@/services/bindings';

/** With `shouldThrow`, opening the picker reaches the app's error boundary. */
export const datePicker = { shouldThrow: false };

/** The browser's own dialog and date input, in place of the phone's date picker. */
export function BrowserDatePicker({
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [date, setDate] = useState(value);

  useEffect(() => dialogRef.current?.showModal(), []);
  if (datePicker.shouldThrow) throw new Error('datePicker.shouldThrow is set.');

  return (
    <dialog ref={dialogRef} onCancel={onDismiss} style={styles.dialog}>
      <form action={() => onSelect(date)} style={styles.form}>
        <input
          type="date"
          required
          value={date}
          min={minimumDate}
          max="9999-12-31"
          onChange={(event) => setDate(event.target.value)}
          style={styles.control}
        />
        <button type="submit" aria-label="OK" style={styles.control}>
          ✓
        </button>
        <button type="button" aria-label="Cancel" onClick={onDismiss} style={styles.control}>
          ✕
        </button>
      </form>
    </dialog>
  );
}

const styles = {
  dialog: { border: 'none', borderRadius: 18, padding: 16 },
  form: { display: 'flex', gap: 8 },
  control: { font: '16px system-ui', minWidth: 44, height: 44, boxSizing: 'border-box' },
} satisfies Record<string, CSSProperties>;
