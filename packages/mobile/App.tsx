// The app. An entry point hands in the services of the phone, or fakes of them.
import { AppProviders } from './src/context/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformServices } from './src/platform';
import { MagicLinkOverlay } from './src/screens/auth/MagicLinkOverlay';

interface AppProps {
  platform: PlatformServices;
}

export function App({ platform }: AppProps) {
  return (
    <AppProviders platform={platform}>
      <RootNavigator />
      <MagicLinkOverlay />
    </AppProviders>
  );
}
