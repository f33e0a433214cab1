// The banner as drivers will see it, and the audio ad as they will hear it.
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { buildAdSpeech, estimateSpeechSeconds } from '../../../ads/adText';
import { Button, SectionLabel } from '../../../components';
import { AdCard } from '../../../components/ads/AdCard';
import { useAudioQueue } from '../../../context/DriveContext';
import { spacing } from '../../../theme';
import type { AdFormValues } from './adForm';

export function PreviewSection() {
  const [title, offerText, imageUrl, audioText] = useWatch<
    AdFormValues,
    ['title', 'offerText', 'imageUrl', 'audioText']
  >({
    name: ['title', 'offerText', 'imageUrl', 'audioText'],
  });
  const script = audioText.trim();
  const ad = title.trim()
    ? { title, offerText, imageUrl }
    : { title: 'Business name', offerText: offerText || 'The offer', imageUrl };
  return (
    <>
      <SectionLabel
        trailing={
          script !== '' && <ListenButton key={script} script={script} />
        }
      >
        Preview
      </SectionLabel>
      <AdCard ad={ad} />
    </>
  );
}

interface ListenButtonProps {
  script: string;
}

function ListenButton({ script }: ListenButtonProps) {
  const audioQueue = useAudioQueue();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) return;
    const releaseSession = audioQueue.holdSession();
    const cancel = audioQueue.enqueue({
      priority: 'ad',
      getText: () => buildAdSpeech(script),
      onEnd: () => setIsPlaying(false),
    });
    return () => {
      cancel();
      releaseSession();
    };
  }, [audioQueue, isPlaying, script]);

  return (
    <Button
      label={isPlaying ? 'Stop' : `Listen · ${estimateSpeechSeconds(script)} s`}
      icon={isPlaying ? Square : Play}
      variant="plain"
      size="compact"
      onPress={() => setIsPlaying(!isPlaying)}
      style={styles.listen}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the label's row taller.
  listen: { marginVertical: -15, marginRight: -spacing.md },
});
