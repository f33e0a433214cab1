// Renames a group of alternates.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FieldError, FormTextField, Sheet } from '../../../components';
import { setServerErrors } from '../../../helpers/formErrors';
import { nameSchema } from '../../../helpers/nameSchema';
import { useSaveRouteGroup } from '../../../hooks/useRouteMutations';
import type { Schemas } from '../../../services/schemas';

const groupFormSchema = z.object({ name: nameSchema });

interface RenameGroupSheetProps {
  group: Schemas['RouteGroup'];
  isOpen: boolean;
  onClose: () => void;
}

export function RenameGroupSheet({
  group,
  isOpen,
  onClose,
}: RenameGroupSheetProps) {
  const saveGroup = useSaveRouteGroup();
  const form = useForm({
    resolver: zodResolver(groupFormSchema),
    values: { name: group.name },
  });
  const submit = form.handleSubmit(({ name }) =>
    saveGroup.mutate(
      { groupId: group.id, routeIds: group.routeIds, name },
      { onSuccess: onClose, onError: error => setServerErrors(form, error) }
    )
  );
  return (
    <Sheet title="Name this trip" isOpen={isOpen} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Trip name"
        placeholder="To work"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button
        label="Save name"
        isLoading={saveGroup.isPending}
        onPress={() => void submit()}
      />
    </Sheet>
  );
}
