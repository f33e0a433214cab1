// The routes of a group side by side for a departure now, with the best marked.
import ListChecks from 'lucide-react-native/icons/list-checks';
import Split from 'lucide-react-native/icons/split';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  buildIncidentMarkers,
  EmptyState,
  IconButton,
  LocationDeniedNotice,
  MapSheetLayout,
  OfflineBanner,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../../components';
import { AdBanner } from '../../../components/ads/AdBanner';
import { AlternatesMap } from '../../../components/routes/AlternatesMap';
import { ListenButton } from '../../../components/routes/ListenButton';
import { RouteCard } from '../../../components/routes/RouteCard';
import { StartDriveButton } from '../../../components/routes/StartDriveButton';
import { findBestRoute } from '../../../helpers/routeRanking';
import { useLiveRoutes } from '../../../hooks/useLiveRoutes';
import { useRouteGroups } from '../../../hooks/useRouteMutations';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { ChooseRoutesSheet } from './ChooseRoutesSheet';
import { listComparedRoutes, MIN_COMPARED_COUNT } from './comparedRoutes';
import { useComparedIncidents } from './useComparedIncidents';

export function CompareScreen({
  navigation,
  route: {
    params: { groupId },
  },
}: ScreenProps<'Compare'>) {
  const query = useLiveRoutes();
  const group = useRouteGroups().data?.find(({ id }) => id === groupId);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [selectedRouteId, setSelectedRouteId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const members = useMemo(
    () => query.data?.filter(route => route.groupId === groupId) ?? [],
    [query.data, groupId]
  );
  const routes = useMemo(
    () => listComparedRoutes(members, chosenIds),
    [members, chosenIds]
  );
  const incidents = useComparedIncidents(routes);
  const best = findBestRoute(routes);
  const selected = routes.find(route => route.id === selectedRouteId) ?? best;

  if (!selected || routes.length < MIN_COMPARED_COUNT) {
    const action = selected && {
      label: 'Add an alternate',
      onPress: () => navigation.popTo('Alternates', { routeId: selected.id }),
    };
    return (
      <Screen title="Compare">
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={Split}
              title="Nothing to compare yet"
              message="It takes two ways to make the same trip."
              action={action}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  return (
    <MapSheetLayout
      headerRight={
        members.length > MIN_COMPARED_COUNT && (
          <IconButton
            icon={ListChecks}
            label="Choose routes"
            onPress={() => setIsChoosing(true)}
          />
        )
      }
      sheetShare={routes.length > MIN_COMPARED_COUNT ? 0.6 : 0.5}
      renderMap={padding => (
        <AlternatesMap
          routes={routes}
          selectedRouteId={selected.id}
          onSelect={setSelectedRouteId}
          padding={padding}
          incidentMarkers={buildIncidentMarkers(
            incidents,
            ({ id }) =>
              navigation.navigate('IncidentDetail', { incidentId: id }),
            28
          )}
        />
      )}
      footer={
        <Row>
          <ListenButton routeId={selected.id} />
          <StartDriveButton
            route={selected}
            label={`Drive ${selected.name}`}
            style={styles.driveButton}
          />
        </Row>
      }
    >
      <Row>
        <Text role="heading" variant="title" style={styles.title}>
          {group?.name ?? 'Compare'}
        </Text>
        <Text variant="caption" color="textSecondary">
          Leaving now
        </Text>
      </Row>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      <LocationDeniedNotice purpose="start a drive" />
      <View style={styles.cards}>
        {routes.map(route => (
          <RouteCard
            key={route.id}
            route={route}
            isCompact
            isBest={route === best}
            isSelected={route === selected}
            onPress={() => setSelectedRouteId(route.id)}
          />
        ))}
      </View>
      <AdBanner routeId={members[0]?.id} />
      <ChooseRoutesSheet
        members={members}
        chosenIds={routes.map(({ id }) => id)}
        onChange={setChosenIds}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  driveButton: { flex: 1 },
  cards: { gap: spacing.sm },
});
