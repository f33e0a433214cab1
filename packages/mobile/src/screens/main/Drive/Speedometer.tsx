// The car's speed, or a dash while it is unknown.
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { selectSpeedMph } from '../../../drive/selectors';
import { formatMph, NO_VALUE } from '../../../helpers/format';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { useCardStyles } from './cardStyles';

export function Speedometer() {
  const cardStyles = useCardStyles();
  const mph = useDriveSelector(selectSpeedMph) ?? undefined;
  return (
    <View
      accessible
      aria-label={`Speed: ${mph === undefined ? 'unknown' : formatMph(mph)}`}
      style={[cardStyles.floating, styles.dial]}
    >
      <Text
        variant="title"
        isNumeric
        allowFontScaling={false}
        style={styles.value}
      >
        {mph ?? NO_VALUE}
      </Text>
      <Text variant="micro" color="textSecondary" allowFontScaling={false}>
        mph
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { fontSize: 24, lineHeight: 26 },
});
