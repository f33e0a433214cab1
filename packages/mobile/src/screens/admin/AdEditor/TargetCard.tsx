// The ad's roads on a small map, as removable chips, with their audience.
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  FieldError,
  fitCamera,
  IconButton,
  Row,
  Text,
  ThemedMap,
  Touchable,
} from '../../../components';
import type { AdTarget } from '../../../services/adAdmin';
import { spacing, useTheme } from '../../../theme';
import { AudienceLine } from '../AdTargetPicker/AudienceLine';
import { TargetChips } from '../AdTargetPicker/TargetChips';
import {
  buildTargetOverlays,
  listTargetPoints,
} from '../AdTargetPicker/targetOverlays';

const MAP_PADDING = { top: 22, right: 22, bottom: 22, left: 22 };

interface TargetCardProps {
  targets: AdTarget[];
  error: string | undefined;
  onChange: (targets: AdTarget[]) => void;
  onPick: () => void;
}

export function TargetCard({
  targets,
  error,
  onChange,
  onPick,
}: TargetCardProps) {
  const { colors } = useTheme();
  const mapProps = useMemo(
    () => ({
      camera: fitCamera(listTargetPoints(targets), MAP_PADDING),
      ...buildTargetOverlays(targets, colors),
    }),
    [targets, colors]
  );
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <ThemedMap {...mapProps} isInteractive={false} />
        <Touchable
          aria-label="Open the map"
          onPress={onPick}
          style={styles.mapButton}
        />
      </View>
      <View style={styles.details}>
        {targets.length === 0 ? (
          <View style={styles.prompt}>
            <Text color="textSecondary">
              The ad reaches drivers whose routes use the roads you choose.
            </Text>
            <Button
              label="Choose roads"
              icon={MapPinned}
              variant="tinted"
              size="compact"
              onPress={onPick}
            />
          </View>
        ) : (
          <>
            <Row gap={0}>
              <TargetChips targets={targets} onChange={onChange} />
              <IconButton
                icon={Plus}
                label="Add roads"
                variant="plain"
                color="action"
                onPress={onPick}
                style={styles.addButton}
              />
            </Row>
            <AudienceLine targets={targets} />
          </>
        )}
        <FieldError message={error} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 168 },
  mapButton: { ...StyleSheet.absoluteFill },
  details: {
    gap: 2,
    paddingHorizontal: 14,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  prompt: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 2 },
  addButton: { marginRight: -12 },
});
