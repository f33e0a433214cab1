// Whether alerts are spoken, how early they come, and what they sound like.
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { describeDistance } from '../../../audio/phrases';
import {
  Card,
  Divider,
  ListRow,
  SectionLabel,
  SwitchRow,
} from '../../../components';
import { useAudioQueue } from '../../../context/DriveContext';
import { useUserSettings } from '../../../hooks/useUpdateUser';
import { AlertDistanceControl } from './AlertDistanceControl';

export function AlertsSection() {
  const audioQueue = useAudioQueue();
  const { settings, changeSettings } = useUserSettings();

  function playSample() {
    if (!audioQueue.isIdle()) return;
    // "For example" keeps a driver from taking the sample for a real alert.
    audioQueue.announce(
      `For example: Crash ahead on I-10 West at Baseline Road, in ${describeDistance(settings.alertDistanceMi)}.`
    );
  }

  return (
    <>
      <SectionLabel>Alerts</SectionLabel>
      <Card isList>
        <SwitchRow
          icon={Volume2}
          title="Spoken alerts"
          subtitle={
            settings.audioEnabled
              ? 'Read aloud over your music'
              : 'Alerts show on screen only'
          }
          value={settings.audioEnabled}
          onChange={audioEnabled => changeSettings({ audioEnabled })}
        />
        <Divider />
        <AlertDistanceControl
          valueMi={settings.alertDistanceMi}
          onChange={alertDistanceMi => changeSettings({ alertDistanceMi })}
        />
        <Divider />
        <ListRow
          icon={Play}
          title="Play a voice sample"
          trailing={null}
          onPress={playSample}
        />
      </Card>
    </>
  );
}
