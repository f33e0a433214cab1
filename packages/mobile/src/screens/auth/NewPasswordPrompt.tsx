// Covers the app with the password form after a magic link that asks for one.
import { type PropsWithChildren, useState } from 'react';

import { PasswordForm } from '../../components/account/PasswordForm';
import { FullScreenModal } from '../../components/FullScreenModal';
import { useSession } from '../../context/AuthContext';

export function NewPasswordPrompt({ children }: PropsWithChildren) {
  const [isOpen, setIsOpen] = useState(useSession().shouldSetPassword);
  const close = () => setIsOpen(false);
  return (
    <>
      {children}
      {isOpen && (
        <FullScreenModal onBack={close}>
          <PasswordForm
            needsCurrentPassword={false}
            secondaryAction={{ label: 'Not now', onPress: close }}
            onClose={close}
          />
        </FullScreenModal>
      )}
    </>
  );
}
