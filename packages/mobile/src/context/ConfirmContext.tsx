// Opens a confirmation dialog and resolves with the user's answer.
import { type PropsWithChildren, useCallback, useState } from 'react';

import {
  ConfirmDialog,
  type ConfirmOptions,
} from '../components/ConfirmDialog';
import { createRequiredContext } from './createRequiredContext';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<Confirm>('ConfirmProvider');
export { useConfirm };

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation>();
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setPending({ options, resolve })),
    []
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <ConfirmDialog
          {...pending.options}
          onAnswer={isConfirmed => {
            setPending(undefined);
            pending.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}
