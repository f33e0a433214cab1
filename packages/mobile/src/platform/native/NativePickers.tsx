// Date and time pickers: the compact control on iOS, a dialog on Android.

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DatePickerProps, TimePickerProps } from '..';
import { darkColors, lightColors } from '../../theme/colors';

const PATTERNS = {
  date: { value: 'yyyy-MM-dd', label: 'MMM d, yyyy' },
  time: { value: 'HH:mm', label: 'h:mm a' },
};

/** Completes a time to a Date, on a day without a daylight saving change. */
const REFERENCE_DATE = new Date(2000, 0, 15);

function Picker(props: DatePickerProps & { mode: 'date' | 'time' }) {
  const { accessibilityLabel, isDark, minimumDate, mode } = props;
  const patterns = PATTERNS[mode];
  const toDate = (text: string) => parse(text, patterns.value, REFERENCE_DATE);
  const options = {
    mode,
    value: toDate(props.value),
    minimumDate: minimumDate === undefined ? undefined : toDate(minimumDate),
    onValueChange: (_event: unknown, date: Date) =>
      props.onChange(format(date, patterns.value)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        locale="en-US"
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const colors = isDark ? darkColors : lightColors;
  const label = format(options.value, patterns.label);
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: label }}
      android_ripple={{ color: colors.handle }}
      style={[styles.button, { backgroundColor: colors.fillStrong }]}
      onPress={() =>
        DateTimePickerAndroid.open({ ...options, is24Hour: false })
      }
    >
      <Text style={[styles.label, { color: colors.text }]}>{label}</Text>
    </Pressable>
  );
}

export function NativeDatePicker(props: DatePickerProps) {
  return <Picker mode="date" {...props} />;
}

export function NativeTimePicker(props: TimePickerProps) {
  return <Picker mode="time" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    overflow: 'hidden',
  },
  label: { fontSize: 17 },
});
