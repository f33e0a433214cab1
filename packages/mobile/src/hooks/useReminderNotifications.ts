// Keeps the phone's scheduled notifications equal to the user's reminders, and
// opens the right screen when one is tapped.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi, useSession, useUser } from '../context/AuthContext';
import { usePlatform } from '../context/PlatformContext';
import { useToast } from '../context/ToastContext';
import { buildNotifications } from '../helpers/reminderSchedule';
import { listAlternates } from '../helpers/routeRanking';
import { createSerialExecutor } from '../helpers/serialExecutor';
import { useStackNavigation } from '../navigation/stack';
import { getRoutesQuery } from '../services/routes';
import type { Schemas } from '../services/schemas';
import { useReminders } from './useReminders';

export function useReminderNotifications(): void {
  useReminderTaps();
  useReminderScheduling();
}

function selectRouteNames(routes: Schemas['Route'][]): Record<string, string> {
  return Object.fromEntries(routes.map(route => [route.id, route.name]));
}

function useReminderScheduling(): void {
  const { appLifecycle, clock, push } = usePlatform();
  const showToast = useToast();
  const { id: userId, notificationsEnabled } = useUser();
  const reminders = useReminders().data;
  const routeNames = useQuery({
    ...getRoutesQuery(useApi()),
    select: selectRouteNames,
  }).data;
  const [runSerially] = useState(createSerialExecutor);

  useEffect(() => {
    if (!reminders || !routeNames) return;
    let isCurrent = true;

    const replaceNotifications = async () => {
      if (!isCurrent) return;
      await push.register(userId);
      await push.cancelAll();
      if (!notificationsEnabled) return;
      for (const notification of buildNotifications(
        reminders,
        routeNames,
        clock.now()
      )) {
        if (isCurrent) await push.schedule(notification);
      }
    };
    // Runs are serialized, so that an older one cannot add to a newer schedule.
    const enqueueRun = () => {
      runSerially(replaceNotifications).catch(() =>
        showToast('Your phone couldn’t set your reminders.', 'error')
      );
    };

    enqueueRun();
    const unsubscribe = appLifecycle.onForegroundChange(isForeground => {
      if (isForeground) enqueueRun();
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [
    appLifecycle,
    clock,
    push,
    runSerially,
    showToast,
    userId,
    notificationsEnabled,
    reminders,
    routeNames,
  ]);
}

function useReminderTaps(): void {
  const { push } = usePlatform();
  const { api, queryClient } = useSession();
  const navigation = useStackNavigation();

  useEffect(
    () =>
      push.onMessage(({ routeId }) => {
        const routes =
          queryClient.getQueryData(getRoutesQuery(api).queryKey) ?? [];
        const route = routes.find(({ id }) => id === routeId);
        if (route?.groupId && listAlternates(route, routes).length > 0) {
          navigation.navigate('Compare', { groupId: route.groupId });
        } else {
          navigation.navigate('RouteDetail', { routeId });
        }
      }),
    [push, api, queryClient, navigation]
  );
}
