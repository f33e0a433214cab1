// The picture of the Valley's traffic behind the Welcome screen.
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { welcomeColors } from '../../../theme/welcomeColors';
import {
  ARTERIALS,
  FREEWAYS,
  LOCAL_STREETS,
  MOUNTAINS,
  SALT_RIVER,
  VIEW_BOX,
} from './valleyDrawing';

const FREEWAY_WIDTH_MI = 0.36;
/** Longer than any freeway, so that a dash pattern does not repeat. */
const DASH_GAP_MI = 200;

export function WelcomeMap() {
  const { colors, isDark } = useTheme();
  const palette = welcomeColors[isDark ? 'dark' : 'light'];
  const { x, y, width, height } = VIEW_BOX;
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <Rect {...VIEW_BOX} fill={palette.land} />
        <Path
          d={LOCAL_STREETS}
          stroke={palette.street}
          strokeWidth={0.04}
          opacity={0.7}
        />
        <Path d={ARTERIALS} stroke={palette.street} strokeWidth={0.1} />
        <Path d={MOUNTAINS} fill={palette.mountain} />
        <G fill="none" strokeLinejoin="round">
          <Path d={SALT_RIVER} stroke={palette.water} strokeWidth={0.4} />
          {FREEWAYS.map(({ name, path }) => (
            <Path
              key={name}
              d={path}
              stroke={palette.casing}
              strokeWidth={FREEWAY_WIDTH_MI * 1.7}
            />
          ))}
          {FREEWAYS.map(({ name, path, queues }) => (
            <G key={name} strokeWidth={FREEWAY_WIDTH_MI}>
              <Path d={path} stroke={colors.traffic.green} />
              {queues.map(([color, startMi, endMi]) => (
                <Path
                  key={`${color}-${startMi}`}
                  d={path}
                  stroke={colors.traffic[color]}
                  strokeDasharray={[0, startMi, endMi - startMi, DASH_GAP_MI]}
                />
              ))}
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    top: 0,
    width: '100%',
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
  },
});
