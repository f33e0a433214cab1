// Manages the group of routes that are other ways to make one route's trip.
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconButton,
  MapSheetLayout,
  OfflineBanner,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { AlternatesMap } from '../../../components/routes/AlternatesMap';
import { RouteEstimate } from '../../../components/routes/RouteEstimate';
import { RouteName } from '../../../components/routes/RouteName';
import { RouteRoads } from '../../../components/routes/RouteRoads';
import { SavedRouteGate } from '../../../components/routes/SavedRouteGate';
import { useErrorToast } from '../../../context/ToastContext';
import { formatCount, joinDetails } from '../../../helpers/format';
import {
  hasReliableEstimate,
  listGroupMembers,
} from '../../../helpers/routeRanking';
import {
  useRouteGroups,
  useSaveRouteGroup,
} from '../../../hooks/useRouteMutations';
import { useRoutes } from '../../../hooks/useRoutes';
import { useStackNavigation } from '../../../navigation/stack';
import type { ScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/schemas';
import { spacing, touchTarget } from '../../../theme';
import { AddAlternateOptions } from './AddAlternateOptions';
import { RenameGroupSheet } from './RenameGroupSheet';

type Route = Schemas['Route'];

export function AlternatesScreen({
  route: { params },
}: ScreenProps<'Alternates'>) {
  return (
    <SavedRouteGate routeId={params.routeId}>
      {route => <Alternates route={route} />}
    </SavedRouteGate>
  );
}

interface AlternatesProps {
  route: Route;
}

function Alternates({ route }: AlternatesProps) {
  const navigation = useStackNavigation();
  const showError = useErrorToast();
  const { data: routes, dataUpdatedAt } = useRoutes();
  const saveGroup = useSaveRouteGroup();
  const [selectedRouteId, setSelectedRouteId] = useState(route.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const members = useMemo(
    () => listGroupMembers(route, routes ?? []),
    [route, routes]
  );
  const { groupId } = route;
  const group = useRouteGroups().data?.find(({ id }) => id === groupId);
  const hasAlternates = members.length > 1;

  function saveMembers(nextMembers: Route[]) {
    setSelectedRouteId(route.id);
    saveGroup.mutate(
      { groupId, routeIds: nextMembers.map(({ id }) => id) },
      { onError: showError }
    );
  }

  function renderMember(member: Route, index: number) {
    return (
      <View key={member.id}>
        {index > 0 && <Divider />}
        <Row gap={0}>
          <Touchable
            aria-label={`Show ${member.name} on the map`}
            onPress={() => setSelectedRouteId(member.id)}
            style={styles.member}
          >
            <View style={styles.heading}>
              <RouteName route={member} />
              <RouteRoads path={member} />
            </View>
            <RouteEstimate
              estimateMin={member.estimateMin}
              isApproximate={!hasReliableEstimate(member)}
              variant="title"
            />
          </Touchable>
          {member.id === route.id ? (
            <View
              style={hasAlternates ? styles.buttonSpace : styles.edgeSpace}
            />
          ) : (
            <IconButton
              icon={CircleMinus}
              label={`Remove ${member.name} from alternates`}
              variant="plain"
              color="textSecondary"
              isDisabled={saveGroup.isPending}
              onPress={() =>
                saveMembers(members.filter(other => other !== member))
              }
            />
          )}
        </Row>
      </View>
    );
  }

  return (
    <MapSheetLayout
      sheetShare={0.64}
      renderMap={padding => (
        <AlternatesMap
          routes={members}
          selectedRouteId={selectedRouteId}
          onSelect={setSelectedRouteId}
          padding={padding}
        />
      )}
      footer={
        groupId &&
        hasAlternates && (
          <Button
            label="Compare"
            icon={Split}
            onPress={() => navigation.navigate('Compare', { groupId })}
          />
        )
      }
    >
      <Row>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            Alternates
          </Text>
          <Text variant="caption" color="textSecondary">
            {hasAlternates
              ? joinDetails(group?.name, formatCount(members.length, 'route'))
              : 'Add another way, and Covey tells you which is faster.'}
          </Text>
        </View>
        {group && hasAlternates && (
          <IconButton
            icon={Pencil}
            label="Rename trip"
            variant="filled"
            onPress={() => setIsRenaming(true)}
          />
        )}
      </Row>
      <OfflineBanner updatedAtMs={dataUpdatedAt} />
      <Card isList style={styles.members}>
        {members.map(renderMember)}
      </Card>
      <AddAlternateOptions
        route={route}
        otherRoutes={routes?.filter(other => !members.includes(other)) ?? []}
        onAddSavedRoute={other => saveMembers([...members, other])}
      />
      {group && (
        <RenameGroupSheet
          group={group}
          isOpen={isRenaming}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, gap: 2 },
  members: { paddingRight: spacing.xs },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  buttonSpace: { width: touchTarget.standard },
  edgeSpace: { width: spacing.md },
});
