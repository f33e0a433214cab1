// The departure reminders of one route, or of all routes.
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';

import {
  EmptyState,
  Notice,
  OfflineBanner,
  QueryState,
  Screen,
  Text,
} from '../../../components';
import { ExactAlarmNotice } from '../../../components/ExactAlarmNotice';
import { useUser } from '../../../context/AuthContext';
import { usePlatform } from '../../../context/PlatformContext';
import { usePermission } from '../../../hooks/usePermission';
import { useReminders } from '../../../hooks/useReminders';
import { useRoutes } from '../../../hooks/useRoutes';
import type { ScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/schemas';
import { type ReminderDraft, ReminderSheet } from './ReminderSheet';
import { RouteReminders } from './RouteReminders';

export function RemindersScreen({
  navigation,
  route: { params },
}: ScreenProps<'Reminders'>) {
  const { notificationsEnabled } = useUser();
  const permission = usePermission(usePlatform().push);
  const routesQuery = useRoutes();
  const remindersQuery = useReminders();
  // The draft outlives `isOpen`, so that the sheet keeps its content as it closes.
  const [editor, setEditor] = useState<{
    draft: ReminderDraft;
    isOpen: boolean;
  }>();
  const closeEditor = () =>
    setEditor(current => current && { ...current, isOpen: false });

  function renderBlockedNotice() {
    if (
      notificationsEnabled &&
      (permission.status === 'granted' ||
        (!permission.isDenied && !remindersQuery.data?.length))
    )
      return null;
    const systemAction = permission.isDenied
      ? { label: 'Open settings', onPress: permission.openSettings }
      : {
          label: 'Allow notifications',
          onPress: () => void permission.request(),
        };
    const appAction = {
      label: 'Go to Settings',
      onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
    };
    return (
      <Notice
        icon={BellOff}
        title="Notifications are off"
        message="Reminders stay silent until you turn them on."
        action={notificationsEnabled ? systemAction : appAction}
      />
    );
  }

  function renderRoutes(
    routes: Schemas['Route'][],
    reminders: Schemas['DepartureReminder'][]
  ) {
    const shownRoutes = routes.filter(
      route => !params?.routeId || route.id === params.routeId
    );
    if (shownRoutes.length === 0) {
      return (
        <EmptyState
          icon={AlarmClock}
          title="No routes yet"
          message="Save a route, and Covey can remind you when it’s time to leave."
          action={{
            label: 'Create route',
            onPress: () => navigation.navigate('RouteEditor'),
          }}
        />
      );
    }
    return (
      <>
        <Text color="textSecondary">
          Get a nudge when it’s time to leave. Tap it to see your best way right
          then.
        </Text>
        {shownRoutes.map(route => (
          <RouteReminders
            key={route.id}
            route={route}
            reminders={reminders.filter(({ routeId }) => routeId === route.id)}
            onEdit={draft => setEditor({ draft, isOpen: true })}
          />
        ))}
      </>
    );
  }

  return (
    <Screen title="Departure reminders">
      <OfflineBanner
        updatedAtMs={remindersQuery.dataUpdatedAt}
        subject="Reminders"
      />
      {renderBlockedNotice() ??
        (!!remindersQuery.data?.length && <ExactAlarmNotice />)}
      <QueryState query={routesQuery}>
        {routes => (
          <QueryState query={remindersQuery}>
            {reminders => renderRoutes(routes, reminders)}
          </QueryState>
        )}
      </QueryState>
      {editor && (
        <ReminderSheet
          {...editor}
          onClose={closeEditor}
          onSaved={() => {
            closeEditor();
            void permission.request();
          }}
        />
      )}
    </Screen>
  );
}
