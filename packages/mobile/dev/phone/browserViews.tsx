// The gradient and the pickers, drawn with CSS and HTML inputs.

import { View } from 'react-native';
import type {
  DatePickerProps,
  GradientProps,
  TimePickerProps,
} from '../../src/platform';

const CSS_DIRECTIONS = {
  vertical: 'to bottom',
  horizontal: 'to right',
  diagonal: 'to bottom right',
};

export function BrowserGradient(props: GradientProps) {
  const { colors, locations, direction = 'vertical' } = props;
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const backgroundImage = `linear-gradient(${CSS_DIRECTIONS[direction]}, ${stops.join()})`;
  return (
    <View style={props.style}>
      <div className="gradient" style={{ backgroundImage }} />
      {props.children}
    </View>
  );
}

function PickerInput(props: DatePickerProps & { type: 'date' | 'time' }) {
  return (
    <input
      className="picker"
      style={{ colorScheme: props.isDark ? 'dark' : 'light' }}
      type={props.type}
      aria-label={props.accessibilityLabel}
      min={props.minimumDate}
      value={props.value}
      onClick={event => event.currentTarget.showPicker()}
      onChange={({ target }) => target.value && props.onChange(target.value)}
    />
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  return <PickerInput type="date" {...props} />;
}

export function BrowserTimePicker(props: TimePickerProps) {
  return <PickerInput type="time" {...props} />;
}
