// The app's mark, optionally beside its name.
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { QUAIL_PATH } from '../assets/quail';
import { createStyles, useTheme } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

interface LogoProps {
  size?: number;
  hasName?: boolean;
}

export function Logo({ size = 44, hasName }: LogoProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap={10} accessible role="img" aria-label="Covey">
      <View
        style={[
          styles.mark,
          { width: size, height: size, borderRadius: size * 0.27 },
        ]}
      >
        <Svg viewBox="0 0 100 100" width={size * 0.8} height={size * 0.8}>
          <Path d={QUAIL_PATH} fill={colors.white} />
        </Svg>
      </View>
      {hasName && <Text variant="title">Covey</Text>}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
}));
