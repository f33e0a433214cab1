// The app's mark, optionally beside its name.
import Bird from 'lucide-react-native/icons/bird';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface LogoProps {
  size?: number;
  hasName?: boolean;
}

export function Logo({ size = 44, hasName }: LogoProps) {
  const styles = useStyles();
  return (
    <Row gap={10} accessible role="img" aria-label="Covey">
      <View
        style={[
          styles.mark,
          { width: size, height: size, borderRadius: size * 0.27 },
        ]}
      >
        <Icon icon={Bird} size={size * 0.6} color="white" />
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
