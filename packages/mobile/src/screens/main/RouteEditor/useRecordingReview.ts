// Turns a stopped recording into a path on the road network.
import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '../../../context/AuthContext';
import type { Recording } from '../../../recording/RouteRecorder';
import { isTooShort } from '../../../recording/trace';
import { hasErrorCode } from '../../../services/apiError';
import { TRANSIENT_QUERY } from '../../../services/queryCache';
import { matchRecording } from '../../../services/roads';

export type RecordingReview = ReturnType<typeof useRecordingReview>;

export function useRecordingReview(recording: Recording | null) {
  const api = useApi();
  const trace = recording && !recording.isRunning ? recording.trace : undefined;
  const isTraceTooShort = !!trace && isTooShort(trace);
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['recordingMatch', recording?.startedAtMs, trace?.fixes.length],
    queryFn:
      trace && !isTraceTooShort
        ? () => matchRecording(api, trace.fixes)
        : skipToken,
    staleTime: 'static',
  });
  return {
    path: query.data,
    isTooShort:
      isTraceTooShort || hasErrorCode(query.error, 'recording_too_short'),
    error: query.error,
    retry: () => void query.refetch(),
  };
}
