// What the app has spoken, newest first.

import { useEffect, useState } from 'react';
import { formatInPhoenix } from '../../src/helpers/time';
import type { BrowserSpeaker } from '../phone/BrowserSpeaker';
import { Card, Toggle } from './controls';

export function SpeechCard({ speaker }: { speaker: BrowserSpeaker }) {
  const [isAloud, setIsAloud] = useState(true);
  useEffect(() => speaker.setAloud(isAloud), [speaker, isAloud]);

  return (
    <Card title="Spoken">
      {speaker.hasVoices ? (
        <Toggle label="Speak aloud" isOn={isAloud} onChange={setIsAloud} />
      ) : (
        <p>This browser has no voices, so speech appears only here.</p>
      )}
      <ol reversed>
        {speaker.transcript
          .map(({ spokenAtMs, text }, index) => (
            <li key={index}>
              <time>{formatInPhoenix(spokenAtMs, 'h:mm:ss')}</time>
              {text}
            </li>
          ))
          .reverse()}
      </ol>
    </Card>
  );
}
