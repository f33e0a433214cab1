// Adds or changes one departure reminder.
import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  FieldError,
  ListRow,
  Sheet,
  WeekdayPicker,
} from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { setServerErrors } from '../../../helpers/formErrors';
import { WORKWEEK } from '../../../helpers/time';
import { useSaveReminder } from '../../../hooks/useReminders';
import type { Schemas } from '../../../services/schemas';
import { useTheme } from '../../../theme';

const DEFAULT_TIME = '07:00';

const reminderFormSchema = z.object({
  time: z.string().regex(/^\d\d:\d\d$/, 'Choose a time.'),
  weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
});

export interface ReminderDraft {
  route: Schemas['Route'];
  /** Absent for a new reminder. */
  reminder?: Schemas['DepartureReminder'];
}

interface ReminderSheetProps {
  isOpen: boolean;
  draft: ReminderDraft;
  onSaved: () => void;
  onClose: () => void;
}

export function ReminderSheet({
  isOpen,
  onClose,
  ...formProps
}: ReminderSheetProps) {
  const { route, reminder } = formProps.draft;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={reminder ? 'Edit reminder' : 'New reminder'}
      subtitle={route.name}
    >
      <ReminderForm key={reminder?.id ?? route.id} {...formProps} />
    </Sheet>
  );
}

function ReminderForm({
  draft: { route, reminder },
  onSaved,
}: Pick<ReminderSheetProps, 'draft' | 'onSaved'>) {
  const { TimePicker } = usePlatform();
  const { isDark } = useTheme();
  const saveReminder = useSaveReminder(reminder?.id);
  const form = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: {
      time: reminder?.time ?? DEFAULT_TIME,
      weekdays: reminder?.weekdays ?? WORKWEEK,
    },
  });
  const { field: time } = useController({
    control: form.control,
    name: 'time',
  });
  const { field: weekdays } = useController({
    control: form.control,
    name: 'weekdays',
  });
  const { errors } = form.formState;
  const submit = form.handleSubmit(values =>
    saveReminder.mutate(
      { ...values, routeId: route.id },
      { onSuccess: onSaved, onError: error => setServerErrors(form, error) }
    )
  );

  return (
    <>
      <ListRow
        icon={Clock}
        title="Leave at"
        subtitle="Phoenix time"
        trailing={
          <TimePicker
            accessibilityLabel="Leave at"
            value={time.value}
            onChange={time.onChange}
            isDark={isDark}
          />
        }
      />
      <FieldError message={errors.time?.message} />
      <WeekdayPicker value={weekdays.value} onChange={weekdays.onChange} />
      <FieldError message={errors.weekdays?.message ?? errors.root?.message} />
      <Button
        label="Save reminder"
        isLoading={saveReminder.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}
