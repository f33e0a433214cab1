// Reads the phone's position on demand, and says when it cannot.
import { useMutation } from '@tanstack/react-query';

import { useLocationPermission } from '../../../context/LocationPermissionContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import type { LocationFix } from '../../../platform';

export function useCurrentFix(onFix: (fix: LocationFix) => void) {
  const { location } = usePlatform();
  const permission = useLocationPermission();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      (await permission.request()) ? location.getCurrentFix() : null,
    onSuccess: fix => fix && onFix(fix),
    onError: () => showToast('Covey can’t find your location yet.', 'error'),
  });
  return { locate: () => mutate(), isLocating: isPending };
}
