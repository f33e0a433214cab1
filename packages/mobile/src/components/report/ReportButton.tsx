// The first tap of a report.
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { View } from 'react-native';

import { createStyles, shadow, touchTarget } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ReportButtonProps {
  onPress: () => void;
  size?: number;
  isDisabled?: boolean;
}

export function ReportButton({
  onPress,
  size = touchTarget.report,
  isDisabled,
}: ReportButtonProps) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.backing, shape]}>
      <Touchable
        aria-label="Report"
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.button, shape]}
      >
        <Icon
          icon={MessageSquarePlus}
          size={Math.round(size * 0.39)}
          strokeWidth={2.2}
          color="black"
        />
        <Text
          variant={size < touchTarget.report ? 'bodyStrong' : 'headline'}
          color="black"
          allowFontScaling={false}
        >
          Report
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Keeps the map from showing through the dimmed button.
  backing: { backgroundColor: colors.card, boxShadow: shadow.floating },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.reportButton,
  },
}));
