// The next five miles as a vertical strip, with the car at its foot.
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IncidentIcon, SegmentStrip, Text } from '../../../components';
import { LOOKAHEAD_MI, selectLookahead } from '../../../drive/selectors';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { spacing, touchTarget } from '../../../theme';
import { useCardStyles } from './cardStyles';

const MAX_HEIGHT = 290;
/** With less room, as under a prompt on a small phone, the strip is hidden. */
const MIN_HEIGHT = 130;
const WIDTH = 36;
const ICON_SIZE = 26;

export function LookaheadStrip() {
  const cardStyles = useCardStyles();
  const lookahead = useDriveSelector(selectLookahead);
  const [availableHeight, setAvailableHeight] = useState(MAX_HEIGHT);
  return (
    <View
      style={styles.area}
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {lookahead && availableHeight >= MIN_HEIGHT && (
        <View style={[cardStyles.floating, styles.strip]}>
          <Text
            variant="micro"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
          >
            {lookahead.lengthMi < LOOKAHEAD_MI ? 'End' : `${LOOKAHEAD_MI} mi`}
          </Text>
          <View style={styles.track}>
            <SegmentStrip runs={lookahead.runs} thickness={10} isVertical />
            {/* The nearest is drawn last, on top. */}
            {[...lookahead.incidents].reverse().map(({ incident, share }) => (
              <View
                key={incident.id}
                style={[styles.incident, { bottom: `${share * 100}%` }]}
              >
                <IncidentIcon
                  type={incident.type}
                  isClosure={incident.isClosure}
                  size={ICON_SIZE}
                  isOutlined
                />
              </View>
            ))}
          </View>
          <Icon icon={Navigation2} size={16} strokeWidth={2.5} color="action" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    // Clears the Report button below it.
    marginBottom: touchTarget.report + spacing.xxl,
    marginRight: spacing.xs,
    pointerEvents: 'none',
  },
  strip: {
    flex: 1,
    width: WIDTH,
    maxHeight: MAX_HEIGHT,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
  },
  track: { flex: 1, width: ICON_SIZE, alignItems: 'center' },
  incident: { position: 'absolute', marginBottom: -ICON_SIZE / 2 },
});
