// A route's reminders and the user's recent trips on it.
import { useQuery } from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { View } from 'react-native';

import { ListRow, SectionLabel, Skeleton, Text } from '../../../components';
import { useApi } from '../../../context/AuthContext';
import {
  formatMiles,
  formatMinutes,
  joinDetails,
} from '../../../helpers/format';
import {
  formatDay,
  formatTime,
  formatTimeOfDay,
  formatWeekdays,
} from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import { useReminders } from '../../../hooks/useReminders';
import { useStackNavigation } from '../../../navigation/stack';
import { getRouteTripsQuery } from '../../../services/routes';
import type { Schemas } from '../../../services/schemas';

interface RouteSectionProps {
  route: Schemas['Route'];
}

export function ReminderRow({ route }: RouteSectionProps) {
  const navigation = useStackNavigation();
  const reminders =
    useReminders().data?.filter(({ routeId }) => routeId === route.id) ?? [];
  const schedule = joinDetails(
    ...reminders.map(
      ({ time, weekdays }) =>
        `${formatWeekdays(weekdays)} at ${formatTimeOfDay(time)}`
    )
  );
  return (
    <ListRow
      icon={AlarmClock}
      title="Remind me to leave"
      subtitle={schedule || 'Off'}
      onPress={() => navigation.navigate('Reminders', { routeId: route.id })}
    />
  );
}

export function RecentTrips({ route }: RouteSectionProps) {
  const nowMs = useNow();
  const { data: trips, isError } = useQuery(
    getRouteTripsQuery(useApi(), route.id)
  );
  const usualTime = trips?.some(trip => trip.isComplete) && (
    <Text
      variant="caption"
      color="textSecondary"
    >{`Usually ${formatMinutes(route.typicalMin)}`}</Text>
  );

  function renderTrips() {
    if (!trips && !isError) return <Skeleton height={40} />;
    if (!trips?.length) {
      return (
        <Text variant="caption" color="textSecondary">
          {trips
            ? 'None yet. Drive this route and Covey learns your usual time.'
            : 'Your trips can’t be loaded right now.'}
        </Text>
      );
    }
    return trips.map(trip => (
      <ListRow
        key={trip.id}
        title={formatDay(trip.startedAt, nowMs)}
        subtitle={joinDetails(
          `Left at ${formatTime(trip.startedAt)}`,
          !trip.isComplete && `${formatMiles(trip.distanceMi)} of the route`
        )}
        trailing={
          <Text
            variant="headline"
            color={trip.isComplete ? 'text' : 'textSecondary'}
            isNumeric
          >
            {formatMinutes(trip.actualMin)}
          </Text>
        }
      />
    ));
  }

  return (
    <>
      <SectionLabel trailing={usualTime}>Recent trips</SectionLabel>
      <View>{renderTrips()}</View>
    </>
  );
}
