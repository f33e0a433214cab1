// Everything that exists only while a user is signed in.
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, PropsWithChildren } from 'react';

import { NewPasswordPrompt } from '../screens/auth/NewPasswordPrompt';
import type { UserSession } from '../services/SessionManager';
import { AudioAdProvider } from './AudioAdProvider';
import { SessionContext } from './AuthContext';
import { ConfirmProvider } from './ConfirmContext';
import { DriveProvider } from './DriveContext';
import { RealtimeProvider } from './RealtimeContext';
import { RecordingProvider } from './RecordingContext';
import { ReportProvider } from './ReportContext';

/**
 * Outermost first. The content of a modal sheet sees only the providers that
 * precede BottomSheetModalProvider, and a provider that renders one follows it.
 */
const providers: ComponentType<PropsWithChildren>[] = [
  ConfirmProvider,
  RealtimeProvider,
  RecordingProvider,
  DriveProvider,
  AudioAdProvider,
  ReportProvider,
  BottomSheetModalProvider,
  NewPasswordPrompt,
];

interface SessionProvidersProps extends PropsWithChildren {
  session: UserSession;
}

export function SessionProviders({ session, children }: SessionProvidersProps) {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        {providers.reduceRight(
          (content, Provider) => (
            <Provider>{content}</Provider>
          ),
          children
        )}
      </QueryClientProvider>
    </SessionContext>
  );
}
