// Departure reminders, as the server stores them.
import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './ApiClient';
import type { Schemas } from './schemas';

export const MAX_REMINDERS_PER_ROUTE = 3;

type Reminder = Schemas['DepartureReminder'];

export function getRemindersQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['reminders'],
    queryFn: ({ signal }) => api.getItems<Reminder>('/reminders', { signal }),
  });
}

/** Creates a reminder, or replaces the one with `reminderId`. */
export function saveReminder(
  api: ApiClient,
  input: Schemas['DepartureReminderInput'],
  reminderId?: string
): Promise<Reminder> {
  return reminderId
    ? api.put(`/reminders/${reminderId}`, input)
    : api.post('/reminders', input);
}

export function deleteReminder(
  api: ApiClient,
  reminderId: string
): Promise<void> {
  return api.delete(`/reminders/${reminderId}`);
}
