// Says how old a screen's data is while the server cannot be reached.
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { formatDay, formatTime } from '../helpers/time';
import { useIsOffline } from '../hooks/useIsOffline';
import { useNow } from '../hooks/useNow';
import { Notice } from './Notice';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the screen's query; 0 when it has no data. */
  updatedAtMs: number;
}

export function OfflineBanner({ updatedAtMs }: OfflineBannerProps) {
  const isOffline = useIsOffline();
  const nowMs = useNow();
  if (!isOffline || !updatedAtMs) return null;
  const day = formatDay(updatedAtMs, nowMs);
  const daySuffix = day === 'Today' ? '' : ` · ${day}`;
  return (
    <Notice
      icon={CloudOff}
      title={`Last updated ${formatTime(updatedAtMs)}${daySuffix}`}
      message="You’re offline. Traffic may have changed."
    />
  );
}
