// Asks before the user leaves a screen with unsaved work.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { ConfirmOptions } from '../../../components/ConfirmDialog';
import { useConfirm } from '../../../context/ConfirmContext';

/** Asks `question` while it is defined. Call the result to stop asking after a save. */
export function useLeaveGuard(
  question: ConfirmOptions | undefined
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(question !== undefined, ({ data: { action } }) => {
    if (isSavedRef.current || !question) return navigation.dispatch(action);
    void confirm(question).then(
      isConfirmed => isConfirmed && navigation.dispatch(action)
    );
  });
  return () => {
    isSavedRef.current = true;
  };
}
