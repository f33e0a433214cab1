// An ad's targets as chips that remove themselves.
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import type { AdTarget } from '../../../services/adAdmin';
import { createStyles, radius, spacing, touchTarget } from '../../../theme';

interface TargetChipsProps {
  targets: readonly AdTarget[];
  onChange: (targets: AdTarget[]) => void;
}

export function TargetChips({ targets, onChange }: TargetChipsProps) {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {targets.map((target, index) => {
        const isLost = target.segmentIds.length === 0;
        const color = isLost ? 'warning' : 'action';
        return (
          <Touchable
            key={index}
            aria-label={`Remove ${target.label}`}
            onPress={() => onChange(targets.filter(other => other !== target))}
            style={styles.target}
          >
            <View style={[styles.chip, isLost && styles.lost]}>
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={2}
                style={styles.label}
              >
                {isLost
                  ? `${target.label} (no longer on the map)`
                  : target.label}
              </Text>
              <Icon icon={X} size={13} color={color} strokeWidth={3} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minHeight: touchTarget.standard,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.actionTint,
  },
  lost: { backgroundColor: colors.warningTint },
  label: { flexShrink: 1 },
}));
