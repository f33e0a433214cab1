// Reads and changes the user's departure reminders.
import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi, useSession } from '../context/AuthContext';
import { upsertById } from '../helpers/collections';
import {
  deleteReminder,
  getRemindersQuery,
  saveReminder,
} from '../services/reminders';
import type { Schemas } from '../services/schemas';

export function useReminders() {
  return useQuery(getRemindersQuery(useApi()));
}

export function useSaveReminder(reminderId: string | undefined) {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (input: Schemas['DepartureReminderInput']) =>
      saveReminder(api, input, reminderId),
    onSuccess: reminder =>
      queryClient.setQueryData(getRemindersQuery(api).queryKey, reminders =>
        upsertById(reminders, reminder)
      ),
  });
}

export function useDeleteReminder() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (reminderId: string) => deleteReminder(api, reminderId),
    onSuccess: (_, reminderId) =>
      queryClient.setQueryData(getRemindersQuery(api).queryKey, reminders =>
        reminders?.filter(reminder => reminder.id !== reminderId)
      ),
  });
}
