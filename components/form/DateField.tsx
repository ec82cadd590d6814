import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { useBindings } from '@/contexts/BindingsContext';
import { getSeoulDate, type CalendarDate } from '@/domain/calendar-date';
import { useFormatters } from '@/hooks/useFormatters';

interface DateFieldProps<TValues extends FieldValues, TOutput> extends ControlledFieldProps<
  TValues,
  TOutput,
  CalendarDate | null
> {
  minimumDate?: CalendarDate;
  placeholder?: string;
}

function getInitialDate(value: CalendarDate | null, minimumDate: CalendarDate | undefined): CalendarDate {
  const date = value ?? getSeoulDate(Date.now());
  return minimumDate !== undefined && date < minimumDate ? minimumDate : date;
}

/** The form value is `YYYY-MM-DD` or `null`. A field that is not required can be cleared. */
export function DateField<TValues extends FieldValues, TOutput>({
  minimumDate,
  placeholder,
  ...props
}: DateFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useBindings();
  const { formatDate } = useFormatters();
  const { value, setValue, fieldProps } = useField<TValues, TOutput, CalendarDate | null>(props);
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    setValue(date);
  }

  function clearDate(): void {
    setValue(null);
  }

  return (
    <Field {...fieldProps}>
      <PickerBox
        label={props.label}
        icon="calendar-outline"
        valueText={value === null ? null : formatDate(value)}
        placeholder={placeholder ?? t('common.form.addDate')}
        isOpen={isOpen}
        isInvalid={fieldProps.error !== undefined}
        onPress={openPicker}
        onClear={props.isRequired ? undefined : clearDate}
      />
      {isOpen && (
        <DatePicker
          value={getInitialDate(value, minimumDate)}
          minimumDate={minimumDate}
          onSelect={selectDate}
          onDismiss={() => {
            setIsOpen(false);
          }}
        />
      )}
    </Field>
  );
}
