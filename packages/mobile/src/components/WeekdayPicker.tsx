// Seven toggles, one per weekday. Sunday is 0.
import { View } from 'react-native';

import { WEEKDAY_NAMES } from '../helpers/time';
import { createStyles, radius, touchTarget } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekdayPickerProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {WEEKDAY_NAMES.map((name, weekday) => {
        const isSelected = value.includes(weekday);
        const toggledValue = isSelected
          ? value.filter(day => day !== weekday)
          : [...value, weekday].sort();
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(toggledValue)}
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onAction' : 'textSecondary'}
              >
                {name[0]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row' },
  target: {
    flex: 1,
    minHeight: touchTarget.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: '90%',
    maxWidth: touchTarget.standard,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.action },
}));
