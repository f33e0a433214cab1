// The mark of a route's start, end or numbered stop, on a map or in a list.
import { View } from 'react-native';

import { createStyles, radius, shadow } from '../../theme';
import { Text } from '../Text';

interface WaypointMarkProps {
  index: number;
  waypointCount: number;
}

export function WaypointMark({ index, waypointCount }: WaypointMarkProps) {
  const styles = useStyles();
  if (index === 0) return <View style={[styles.mark, styles.start]} />;
  if (index === waypointCount - 1)
    return <View style={[styles.mark, styles.end]} />;
  return (
    <View style={[styles.mark, styles.stop]}>
      <Text variant="micro" color="black" allowFontScaling={false}>
        {index}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  mark: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
  start: { backgroundColor: colors.brand },
  end: { borderRadius: 4, backgroundColor: colors.black },
  stop: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.black,
    backgroundColor: colors.white,
  },
}));
