// Takes home and work, and offers to save the commute between them.
import { skipToken, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import {
  Button,
  buildWaypointMarkers,
  fitCamera,
  ROUTE_LINE_WIDTH,
  Text,
  ThemedMap,
} from '../../../components';
import { HomeAndWorkCard } from '../../../components/account/HomeAndWorkCard';
import { useApi } from '../../../context/AuthContext';
import {
  formatMiles,
  formatMinutes,
  joinDetails,
} from '../../../helpers/format';
import { decodePolyline } from '../../../helpers/polyline';
import { useHomeAndWork } from '../../../hooks/usePlaces';
import { useSaveRoute } from '../../../hooks/useRouteMutations';
import { useUpdateUser } from '../../../hooks/useUpdateUser';
import { TRANSIENT_QUERY } from '../../../services/queryCache';
import { suggestPath } from '../../../services/roads';
import {
  createStyles,
  radius,
  routeColors,
  shadow,
  spacing,
  useTheme,
} from '../../../theme';
import { StepFrame, type StepProps } from './StepFrame';

const MAP_PADDING = { top: 56, right: 32, bottom: 28, left: 32 };

export function PlacesStep({ frame }: StepProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const api = useApi();
  const { home, work } = useHomeAndWork();
  const waypoints = [home, work]
    .filter(place => place !== undefined)
    .map(({ lat, lng, label }) => ({ lat, lng, label }));
  const suggestion = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['firstCommute', waypoints],
    queryFn: home && work ? () => suggestPath(api, waypoints) : skipToken,
  });
  const saveRoute = useSaveRoute(undefined);
  const updateUser = useUpdateUser();

  const path = suggestion.data;
  const points = path ? decodePolyline(path.geometry) : waypoints;
  const isPending = saveRoute.isPending || updateUser.isPending;
  const finish = () => updateUser.mutate({ isOnboarded: true });

  function saveCommute() {
    if (!path) return;
    const { geometry, segmentIds } = path;
    saveRoute.mutate(
      {
        name: 'Commute',
        color: routeColors[0].value,
        mode: 'planned',
        geometry,
        segmentIds,
        waypoints,
      },
      { onSuccess: finish }
    );
  }

  return (
    <StepFrame
      {...frame}
      title="Where do you drive?"
      message="Add home and work, and Covey plans your first commute. Both are optional."
      error={updateUser.error ?? saveRoute.error ?? suggestion.error}
      actions={
        (path || suggestion.isFetching) && !saveRoute.isSuccess ? (
          <>
            <Button
              label="Save my commute"
              isLoading={isPending || !path}
              onPress={saveCommute}
            />
            <Button
              label="I’ll add routes later"
              variant="plain"
              size="compact"
              isDisabled={isPending}
              onPress={finish}
            />
          </>
        ) : (
          <Button
            label={waypoints.length > 0 ? 'Done' : 'Skip for now'}
            variant={waypoints.length > 0 ? 'primary' : 'secondary'}
            isLoading={isPending}
            onPress={finish}
          />
        )
      }
    >
      <HomeAndWorkCard />
      <View style={styles.map}>
        <ThemedMap
          accessibilityLabel="Map of your home and work"
          isInteractive={false}
          camera={fitCamera(points, MAP_PADDING)}
          markers={buildWaypointMarkers([home, work])}
          lines={
            path && [
              {
                id: 'commute',
                points,
                color: colors.action,
                casingColor: colors.routeCasing,
                width: ROUTE_LINE_WIDTH,
              },
            ]
          }
        />
        {path && (
          <View style={styles.summary}>
            <Text variant="bodyStrong">
              {joinDetails(
                formatMinutes(path.estimateMin),
                formatMiles(path.lengthMi)
              )}
            </Text>
          </View>
        )}
      </View>
    </StepFrame>
  );
}

const useStyles = createStyles(colors => ({
  map: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mapBackground,
  },
  summary: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
}));
