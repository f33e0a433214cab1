// One shared view of the location permission.
import type { PropsWithChildren } from 'react';

import { type Permission, usePermission } from '../hooks/usePermission';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const [LocationPermissionContext, useLocationPermission] =
  createRequiredContext<Permission>('LocationPermissionProvider');
export { useLocationPermission };

export function LocationPermissionProvider({ children }: PropsWithChildren) {
  const permission = usePermission(usePlatform().location);
  return (
    <LocationPermissionContext value={permission}>
      {children}
    </LocationPermissionContext>
  );
}
