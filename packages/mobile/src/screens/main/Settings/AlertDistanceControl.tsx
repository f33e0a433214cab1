// Sets how far ahead an incident is announced, by slider or in steps.
import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, Row, Text } from '../../../components';
import { formatMiles, formatMinutes } from '../../../helpers/format';
import {
  MAX_ALERT_DISTANCE_MI,
  MIN_ALERT_DISTANCE_MI,
} from '../../../services/account';
import { spacing, touchTarget, useTheme } from '../../../theme';

const STEP_MI = 0.5;
const FREEWAY_MILES_PER_MINUTE = 1;

interface AlertDistanceControlProps {
  valueMi: number;
  onChange: (valueMi: number) => void;
}

export function AlertDistanceControl({
  valueMi,
  onChange,
}: AlertDistanceControlProps) {
  const { colors } = useTheme();
  const [draggedMi, setDraggedMi] = useState<number>();
  const shownMi = draggedMi ?? valueMi;

  function commitValue(nextMi: number) {
    setDraggedMi(undefined);
    if (nextMi !== valueMi) onChange(nextMi);
  }

  return (
    <View style={styles.control}>
      <ListRow
        icon={Radar}
        title="Alert distance"
        subtitle={`About ${formatMinutes(shownMi / FREEWAY_MILES_PER_MINUTE)} ahead on a freeway`}
        trailing={
          <Text variant="headline" isNumeric aria-live="polite">
            {formatMiles(shownMi)}
          </Text>
        }
      />
      <Row>
        <IconButton
          icon={Minus}
          label="Shorter alert distance"
          variant="filled"
          isDisabled={valueMi <= MIN_ALERT_DISTANCE_MI}
          onPress={() =>
            commitValue(Math.max(valueMi - STEP_MI, MIN_ALERT_DISTANCE_MI))
          }
        />
        <Slider
          // The native slider ignores `aria-label`.
          accessibilityLabel="Alert distance in miles"
          style={styles.slider}
          value={shownMi}
          minimumValue={MIN_ALERT_DISTANCE_MI}
          maximumValue={MAX_ALERT_DISTANCE_MI}
          step={STEP_MI}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.handle}
          thumbTintColor={colors.action}
          onSlidingStart={setDraggedMi}
          // A screen reader changes the value without sliding.
          onValueChange={draggedMi === undefined ? commitValue : setDraggedMi}
          onSlidingComplete={commitValue}
        />
        <IconButton
          icon={Plus}
          label="Longer alert distance"
          variant="filled"
          isDisabled={valueMi >= MAX_ALERT_DISTANCE_MI}
          onPress={() =>
            commitValue(Math.min(valueMi + STEP_MI, MAX_ALERT_DISTANCE_MI))
          }
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingBottom: spacing.md },
  slider: { flex: 1, height: touchTarget.standard },
});
