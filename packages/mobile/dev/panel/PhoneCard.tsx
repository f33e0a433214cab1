// The state of the fake phone.

import type { Preview } from '../phone/createPreview';
import { ActionButton, Card, Toggle } from './controls';

export interface Display {
  isDark: boolean;
  isSmall: boolean;
}

interface PhoneCardProps {
  preview: Preview;
  display: Display;
  onDisplayChange: (display: Display) => void;
  onRestart: () => void;
}

export function PhoneCard(props: PhoneCardProps) {
  const { display, onDisplayChange, preview } = props;
  const { audioPlayer, connectivity, location } = preview.platform;
  return (
    <Card title="Phone">
      <Toggle
        label="Offline"
        isOn={!connectivity.isOnline()}
        onChange={preview.setOffline}
      />
      <Toggle
        label="Deny location"
        isOn={location.permission === 'denied'}
        onChange={isDenied =>
          preview.setLocationPermission(isDenied ? 'denied' : 'granted')
        }
      />
      <Toggle
        label="On a call"
        isOn={audioPlayer.isInterrupted()}
        onChange={isOnCall => audioPlayer.setInterrupted(isOnCall)}
      />
      <Toggle
        label="Dark mode"
        isOn={display.isDark}
        onChange={isDark => onDisplayChange({ ...display, isDark })}
      />
      <Toggle
        label="Small screen"
        isOn={display.isSmall}
        onChange={isSmall => onDisplayChange({ ...display, isSmall })}
      />
      <ActionButton onPress={props.onRestart}>Restart the app</ActionButton>
    </Card>
  );
}
