// The driver's own position.
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createStyles, radius, shadow, useTheme } from '../../../theme';

interface CarMarkerProps {
  /** A position that is estimated or out of date is grey. */
  isLive: boolean;
  /** The arrow points up, which is right only while the map follows the heading. */
  hasArrow: boolean;
}

export function CarMarker({ isLive, hasArrow }: CarMarkerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isLive ? colors.brand : colors.traffic.grey;
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.halo, isLive && styles.liveHalo]}
    >
      <View style={[styles.disc, !hasArrow && styles.smallDisc]}>
        <Svg width={28} height={28} viewBox="0 0 28 28">
          {hasArrow ? (
            <Path
              d="M14 2.5 24 24l-10-4.6L4 24z"
              fill={color}
              stroke={color}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ) : (
            <Circle cx={14} cy={14} r={10} fill={color} />
          )}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  halo: { padding: 9, borderRadius: radius.pill },
  liveHalo: { backgroundColor: colors.locationHalo },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: shadow.floating,
  },
  smallDisc: { width: 28, height: 28 },
}));
