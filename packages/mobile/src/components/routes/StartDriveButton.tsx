// Starts a drive on a route. Disabled while the location permission is denied.
import Navigation from 'lucide-react-native/icons/navigation';

import { useLocationPermission } from '../../context/LocationPermissionContext';
import { useStartDrive } from '../../hooks/useStartDrive';
import type { Schemas } from '../../services/schemas';
import { Button, type ButtonProps } from '../Button';

interface StartDriveButtonProps extends Partial<ButtonProps> {
  route: Schemas['Route'];
  hasIcon?: boolean;
}

export function StartDriveButton({
  route,
  hasIcon = true,
  ...buttonProps
}: StartDriveButtonProps) {
  const { startDrive, isStarting } = useStartDrive();
  const { isDenied } = useLocationPermission();
  return (
    <Button
      label="Start drive"
      icon={hasIcon ? Navigation : undefined}
      isDisabled={isDenied}
      isLoading={isStarting}
      onPress={() => startDrive(route)}
      {...buttonProps}
    />
  );
}
