// The look of every banner: picture, "Sponsored", business and offer.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ON_ROUTE_LABEL } from '../../ads/adText';
import { joinDetails } from '../../helpers/format';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Schemas } from '../../services/schemas';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { AdArtwork } from './AdArtwork';

interface AdCardProps {
  ad: Pick<Schemas['AdCreative'], 'title' | 'offerText' | 'imageUrl'>;
  /** Follows "Sponsored". */
  placeLabel?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AdCard({ ad, placeLabel, onPress, style }: AdCardProps) {
  // A narrow card has no room for both the default label and the ellipsis.
  const defaultLabel = !(useIsNarrowScreen() && onPress) && ON_ROUTE_LABEL;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={
        onPress &&
        ['Sponsored', ad.title, ad.offerText].filter(Boolean).join(', ')
      }
      style={[styles.card, style]}
    >
      <AdArtwork imageUrl={ad.imageUrl} />
      <View style={styles.texts}>
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {joinDetails('Sponsored', placeLabel ?? defaultLabel)}
        </Text>
        <Text variant="headline" numberOfLines={1}>
          {ad.title}
        </Text>
        {!!ad.offerText && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {ad.offerText}
          </Text>
        )}
      </View>
      {onPress && <Icon icon={Ellipsis} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.lg,
  },
  texts: { flex: 1 },
});
