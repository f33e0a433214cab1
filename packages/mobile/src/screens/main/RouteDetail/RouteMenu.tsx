// The button and menu that edit, reverse, add reminders to or delete a route.
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ActionMenu, IconButton } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDriveSession } from '../../../context/DriveContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import { buildReturnName } from '../../../helpers/nameSchema';
import { useDeleteRoute } from '../../../hooks/useRouteMutations';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';

interface RouteMenuProps {
  route: Schemas['Route'];
}

export function RouteMenu({ route }: RouteMenuProps) {
  const navigation = useStackNavigation();
  const drive = useDriveSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const deleteRoute = useDeleteRoute(() => {
    navigation.popTo('Tabs', { screen: 'Home' });
    showToast('Route deleted', 'success');
  });
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion() {
    if (drive.getState()?.active.route.id === route.id)
      return showToast('End your drive before you delete this route.');
    const isConfirmed = await confirm({
      title: `Delete “${route.name}”?`,
      message: 'Its reminders go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      deleteRoute.mutate(route.id, {
        onError: showError,
      });
  }

  function planReturnRoute() {
    navigation.navigate('RouteEditor', {
      waypoints: [...route.waypoints].reverse(),
      name: buildReturnName(route.name),
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Route options"
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        title={route.name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Edit route',
            icon: Pencil,
            onPress: () =>
              navigation.navigate('RouteEditor', { routeId: route.id }),
          },
          {
            label: 'Departure reminders',
            icon: AlarmClock,
            onPress: () =>
              navigation.navigate('Reminders', { routeId: route.id }),
          },
          {
            label: 'Create return route',
            icon: Undo2,
            onPress: planReturnRoute,
          },
          {
            label: 'Delete route',
            icon: Trash2,
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    </>
  );
}
