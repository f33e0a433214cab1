// A row that shows, sets and removes the saved place with one label.
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDeletePlace, useSavePlace } from '../../hooks/usePlaces';
import { getErrorMessage } from '../../services/apiError';
import type { Schemas } from '../../services/schemas';
import { spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { PlaceSearch } from '../PlaceSearch/PlaceSearch';
import { Row } from '../Row';

interface PlaceRowProps {
  label: string;
  icon: LucideIcon;
  place: Schemas['Place'] | undefined;
}

export function PlaceRow({ label, icon, place }: PlaceRowProps) {
  const { colors } = useTheme();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const save = useSavePlace();
  const removal = useDeletePlace();
  const isPending = save.isPending || removal.isPending;
  const failure = save.error ?? removal.error;

  function savePlace({ lat, lng, label: address }: Schemas['Waypoint']) {
    removal.reset();
    save.mutate({ label, address, lat, lng });
  }

  return (
    <View>
      <Row gap={0}>
        <View style={styles.row}>
          <ListRow
            icon={icon}
            title={label}
            subtitle={place ? place.address : 'Add a place'}
            trailing={place || isPending ? null : undefined}
            onPress={() => setIsSearchOpen(true)}
          />
        </View>
        {isPending && <ActivityIndicator color={colors.textSecondary} />}
        {place && !isPending && (
          <IconButton
            icon={X}
            label={`Remove ${label}`}
            variant="plain"
            color="textSecondary"
            style={styles.removeButton}
            onPress={() => {
              save.reset();
              removal.mutate(place.id);
            }}
          />
        )}
      </Row>
      {failure && (
        <View style={styles.failure}>
          <FieldError message={getErrorMessage(failure)} />
          {save.isError && (
            <Button
              label={`Save ${label} again`}
              variant="secondary"
              size="compact"
              onPress={() => save.mutate(save.variables)}
            />
          )}
        </View>
      )}
      <PlaceSearch
        isOpen={isSearchOpen}
        title={label}
        near={place}
        hasSavedPlaces={false}
        onSelect={savePlace}
        onClose={() => setIsSearchOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  removeButton: { marginRight: -spacing.md },
  failure: { gap: spacing.sm, paddingBottom: spacing.md },
});
