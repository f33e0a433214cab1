// The card of one route's reminders.
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { RouteName } from '../../../components/routes/RouteName';
import { useConfirm } from '../../../context/ConfirmContext';
import { useErrorToast } from '../../../context/ToastContext';
import { formatTimeOfDay, formatWeekdays } from '../../../helpers/time';
import { useDeleteReminder } from '../../../hooks/useReminders';
import { MAX_REMINDERS_PER_ROUTE } from '../../../services/reminders';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import type { ReminderDraft } from './ReminderSheet';

type Reminder = Schemas['DepartureReminder'];

function describeReminder({ time, weekdays }: Reminder): string {
  return `${formatTimeOfDay(time)}, ${formatWeekdays(weekdays)}`;
}

interface RouteRemindersProps {
  route: Schemas['Route'];
  reminders: readonly Reminder[];
  onEdit: (draft: ReminderDraft) => void;
}

export function RouteReminders({
  route,
  reminders,
  onEdit,
}: RouteRemindersProps) {
  const confirm = useConfirm();
  const showError = useErrorToast();
  const deleteReminder = useDeleteReminder();
  const sortedReminders = [...reminders].sort((a, b) =>
    a.time.localeCompare(b.time)
  );

  async function confirmDeletion(reminder: Reminder) {
    const isConfirmed = await confirm({
      title: 'Delete this reminder?',
      message: describeReminder(reminder),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      deleteReminder.mutate(reminder.id, {
        onError: showError,
      });
  }

  return (
    <Card style={styles.card}>
      <RouteName route={route} />
      {sortedReminders.map(reminder => (
        <View key={reminder.id} style={styles.card}>
          <Divider />
          <Row>
            <Touchable
              aria-label={`Edit reminder: ${describeReminder(reminder)}`}
              onPress={() => onEdit({ route, reminder })}
              style={styles.reminder}
            >
              <Text variant="title" isNumeric>
                {formatTimeOfDay(reminder.time)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatWeekdays(reminder.weekdays)}
              </Text>
            </Touchable>
            <IconButton
              icon={Trash2}
              label={`Delete reminder: ${describeReminder(reminder)}`}
              variant="plain"
              color="textSecondary"
              onPress={() => void confirmDeletion(reminder)}
            />
          </Row>
        </View>
      ))}
      {reminders.length < MAX_REMINDERS_PER_ROUTE ? (
        <Button
          label="Add reminder"
          accessibilityLabel={`Add reminder for ${route.name}`}
          icon={Plus}
          variant="tinted"
          size="compact"
          onPress={() => onEdit({ route })}
        />
      ) : (
        <Text
          variant="caption"
          color="textSecondary"
        >{`A route can have up to ${MAX_REMINDERS_PER_ROUTE} reminders.`}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  reminder: { flex: 1 },
});
