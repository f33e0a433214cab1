// Says how old a screen's data is while the server cannot be reached.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { formatDay, formatTime } from '../helpers/time';
import { useIsOffline } from '../hooks/useIsOffline';
import { useNow } from '../hooks/useNow';
import { toClockTime } from '../services/queryCache';
import { Notice } from './Notice';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the screen's query; 0 when it has no data. */
  updatedAtMs: number;
  /** Completes "… may have changed." */
  subject?: string;
}

export function OfflineBanner({
  updatedAtMs,
  subject = 'Traffic',
}: OfflineBannerProps) {
  const isOffline = useIsOffline();
  const nowMs = useNow();
  const { clock } = usePlatform();
  const clockTimeMs = useMemo(
    () => toClockTime(updatedAtMs, clock),
    [updatedAtMs, clock]
  );
  if (!isOffline || !updatedAtMs) return null;
  const day = formatDay(clockTimeMs, nowMs);
  const daySuffix = day === 'Today' ? '' : ` · ${day}`;
  return (
    <Notice
      icon={CloudOff}
      title={`Last updated ${formatTime(clockTimeMs)}${daySuffix}`}
      message={`You’re offline. ${subject} may have changed.`}
    />
  );
}
