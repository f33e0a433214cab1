// What a tap on a banner opens: the offer, why it was chosen, and a way to hide it.
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Linking, StyleSheet, View } from 'react-native';

import { explainAdChoice } from '../../ads/adText';
import { useToast } from '../../context/ToastContext';
import type { SponsoredAd } from '../../services/ads';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { preventOrphan } from '../lineBreaks';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { AdArtwork } from './AdArtwork';

interface OfferSheetProps extends Omit<SponsoredAd, 'deliveryId'> {
  isOpen: boolean;
  isHiding?: boolean;
  onClose: () => void;
  onHide: () => void;
}

export function OfferSheet({
  ad,
  reason,
  isOpen,
  isHiding,
  onClose,
  onHide,
}: OfferSheetProps) {
  const showToast = useToast();

  function openWebsite() {
    Linking.openURL(ad.linkUrl).catch(() =>
      showToast('That website didn’t open.', 'error')
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={ad.title}
      subtitle="Sponsored"
    >
      <Row gap={spacing.lg}>
        <AdArtwork imageUrl={ad.imageUrl} size={80} />
        <Text variant="title" style={styles.fill}>
          {preventOrphan(ad.offerText || `On ${reason.roadLabel}`)}
        </Text>
      </Row>
      {!!ad.audioText && <Text color="textSecondary">{ad.audioText}</Text>}
      {!!ad.linkUrl && (
        <Button
          label="Visit website"
          icon={ExternalLink}
          onPress={openWebsite}
        />
      )}
      <Card style={styles.explanation}>
        <Row gap={spacing.md} style={styles.point}>
          <Icon icon={Route} color="action" />
          <View style={styles.fill}>
            <Text role="heading" variant="bodyStrong">
              Why this ad?
            </Text>
            <Text variant="caption" color="textSecondary">
              {explainAdChoice(reason)}
            </Text>
          </View>
        </Row>
        <Row gap={spacing.md} style={styles.point}>
          <Icon icon={ShieldCheck} color="action" />
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            Advertisers only see totals, never your name, your routes or where
            you are.
          </Text>
        </Row>
      </Card>
      <Button
        label="Hide this ad"
        icon={EyeOff}
        variant="secondary"
        isLoading={isHiding}
        onPress={onHide}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  explanation: { gap: spacing.md },
  point: { alignItems: 'flex-start' },
});
