// Subscribes a component to one part of the running drive.
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useDriveSession } from '../context/DriveContext';
import type { DriveState } from '../drive/types';
import type { DriveSession } from '../services/drive/DriveSession';

/**
 * Returns what `selector` selects, or undefined without a drive. The component
 * renders again only when that value changes by deep comparison. Declare
 * `selector` outside the component.
 */
export function useDriveSelector<Value>(
  selector: (state: DriveState) => Value
): Value | undefined {
  const drive = useDriveSession();
  const getSelection = useMemo(
    () => createSelectionReader(drive, selector),
    [drive, selector]
  );
  return useSyncExternalStore(drive.subscribe, getSelection);
}

/** Like `useDriveSelector`, by identity, for a large object that the state holds. */
export function useDriveReference<Value>(
  selector: (state: DriveState) => Value
): Value | undefined {
  const drive = useDriveSession();
  return useSyncExternalStore(drive.subscribe, () => {
    const state = drive.getState();
    return state ? selector(state) : undefined;
  });
}

function createSelectionReader<Value>(
  drive: DriveSession,
  selector: (state: DriveState) => Value
) {
  let lastState: DriveState | null = null;
  let selection: Value | undefined;
  return () => {
    const state = drive.getState();
    if (state !== lastState) {
      lastState = state;
      selection = state
        ? replaceEqualDeep(selection, selector(state))
        : undefined;
    }
    return selection;
  };
}
