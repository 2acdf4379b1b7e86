import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { formatDate } from '@dewprint/core/titles';
import type { MomentPickerProps } from '#app/services/index.ts';
import { colours } from '#app/theme/index.ts';

export function MomentPicker({ label, mode, value, latest, onChange }: MomentPickerProps) {
  const picker = {
    mode,
    value,
    maximumDate: latest,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant="light"
        accentColor={colours.accent}
      />
    );
  }
  // Android has only a dialog, so a button shows the value and opens it.
  const shown = mode === 'date' ? formatDate(value.toISOString()) : dayjs(value).format('HH:mm');
  return (
    <ActionButton
      kind="secondary"
      compact
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      label={shown}
      spokenLabel={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
