// A freeway's route number as it appears on its signs.
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, useTheme } from '../theme';
import { Text } from './Text';

interface RoadShieldProps {
  /** `I-10`, `US 60`, `SR 51` or `Loop 202`. */
  roadRef: string;
}

export function RoadShield({ roadRef }: RoadShieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInterstate = roadRef.startsWith('I-');
  return (
    <View
      accessible
      role="img"
      aria-label={roadRef}
      style={isInterstate ? styles.interstate : styles.plate}
    >
      {isInterstate && (
        <Svg width={24} height={22} viewBox="0 0 24 22" style={styles.outline}>
          <Path
            d="M0 5h24v5c0 7-6 10.5-12 12C6 20.5 0 17 0 10z"
            fill={colors.interstateBlue}
          />
          <Path
            d="M0 5c0-3 1-5 4-5h16c3 0 4 2 4 5z"
            fill={colors.interstateRed}
          />
        </Svg>
      )}
      <Text
        variant="micro"
        color={isInterstate ? 'white' : 'text'}
        allowFontScaling={false}
        style={styles.number}
      >
        {roadRef.replace(/^\D+/, '') || roadRef}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  interstate: { width: 24, height: 22, alignItems: 'center', paddingTop: 5 },
  outline: { position: 'absolute', top: 0, left: 0 },
  plate: {
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1.5,
    borderWidth: 1.25,
    borderColor: colors.text,
    borderRadius: 6,
  },
  number: { fontWeight: '700' },
}));
