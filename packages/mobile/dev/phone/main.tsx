// Entry point of phone.html: the app with fakes for what only a phone has.

import '@fontsource-variable/inter';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { createPreview } from './createPreview';
import { DevClock } from './DevClock';
import './phone.css';
import { SystemBars } from './SystemBars';

// The bottom sheet calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

window.preview = createPreview(await DevClock.connect());
const { platform } = window.preview;

createRoot(document.getElementById('root')!).render(
  <>
    <App platform={platform} />
    <SystemBars clock={platform.clock} connectivity={platform.connectivity} />
  </>
);
