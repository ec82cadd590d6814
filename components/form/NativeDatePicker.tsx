import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffectEvent, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/contexts/ThemeContext';
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/domain/calendar-date';
import { useFormatters } from '@/hooks/useFormatters';
import type { DatePickerProps } from '@/services/bindings';

function toMinimumDate(minimumDate: CalendarDate | undefined): Date | undefined {
  return minimumDate === undefined ? undefined : startOfDay(toLocalDate(minimumDate));
}

function AndroidDateDialog({ value, minimumDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const selectDate = useEffectEvent(onSelect);
  const dismissDialog = useEffectEvent(onDismiss);

  // The declarative component reopens the dialog, and resets its selection, whenever a callback changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: toMinimumDate(minimumDate),
      onValueChange: (_event, date) => {
        selectDate(toCalendarDate(date));
      },
      onDismiss: () => {
        dismissDialog();
      },
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate]);

  return null;
}

function IosDateSheet({ value, minimumDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { colors, scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={t('common.form.chooseDate')}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => {
            onSelect(selectedDate);
          }}
        />
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        locale={language}
        themeVariant={scheme}
        accentColor={colors.primary}
        value={toLocalDate(selectedDate)}
        minimumDate={toMinimumDate(minimumDate)}
        onValueChange={(_event, date) => {
          setSelectedDate(toCalendarDate(date));
        }}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

/** The release binding of `DatePicker`. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
