// Offers a faster alternate, with one large button to switch.
import Split from 'lucide-react-native/icons/split';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Button, IconDisc, Row, Text } from '../../../components';
import { useDriveSession } from '../../../context/DriveContext';
import type { Advice } from '../../../drive/types';
import {
  formatDistance,
  type RoundedDistance,
} from '../../../helpers/distance';
import { formatMinutes, formatRoad } from '../../../helpers/format';
import { spacing } from '../../../theme';
import { DRIVE_FONT_SCALE, useCardStyles } from './cardStyles';

interface AdviceCardProps {
  advice: Advice & { distance: RoundedDistance };
}

export function AdviceCard({ advice }: AdviceCardProps) {
  const cardStyles = useCardStyles();
  const { dispatch } = useDriveSession();
  const turn = advice.road.name
    ? `Take ${formatRoad(advice.road)}`
    : 'Turn off';
  return (
    <View style={cardStyles.promptCard}>
      <Row gap={spacing.md}>
        <IconDisc icon={Split} tone="success" size={44} />
        <View style={cardStyles.fill}>
          <Text variant="title" maxFontSizeMultiplier={DRIVE_FONT_SCALE}>
            {advice.isDetour
              ? 'Avoid the closure'
              : `Save ${formatMinutes(advice.savingMin)}`}
          </Text>
          <Text
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={DRIVE_FONT_SCALE}
          >
            {`${turn} in ${formatDistance(advice.distance)}`}
          </Text>
        </View>
      </Row>
      <Row>
        <Button
          label={`Switch to ${advice.alternateName}`}
          size="driving"
          style={cardStyles.fill}
          onPress={() => dispatch({ type: 'acceptAdvice' })}
        />
        <Button
          label="Stay on this route"
          icon={X}
          isIconOnly
          variant="secondary"
          size="driving"
          onPress={() => dispatch({ type: 'dismissAdvice' })}
        />
      </Row>
    </View>
  );
}
