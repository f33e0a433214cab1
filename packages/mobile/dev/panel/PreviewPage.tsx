// The app in a phone-sized frame, beside the controls of its fakes.

import { useEffect, useRef, useState } from 'react';
import { QUAIL_PATH } from '../../src/assets/quail';
import { formatInPhoenix } from '../../src/helpers/time';
import { fetchJson, type DevInfo } from '../devApi';
import type { Preview } from '../phone/createPreview';
import { CarCard } from './CarCard';
import { MessagesCard } from './MessagesCard';
import { PhoneCard, type Display } from './PhoneCard';
import { SignInCard } from './SignInCard';
import { SpeechCard } from './SpeechCard';
import { usePolling } from './usePolling';

const REFRESH_INTERVAL_MS = 250;

const fetchInfo = () => fetchJson<DevInfo>('/dev/info');

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const info = usePolling(fetchInfo);
  const [display, setDisplay] = useState<Display>({
    isDark: matchMedia('(prefers-color-scheme: dark)').matches,
    isSmall: false,
  });

  // The fakes are plain objects, so the panel reads them again on a timer.
  const [{ preview }, setSnapshot] = useState<{ preview?: Preview }>({});
  useEffect(() => {
    const timer = setInterval(
      () => setSnapshot({ preview: frameRef.current?.contentWindow?.preview }),
      REFRESH_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, []);

  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  return (
    <main className={display.isDark ? 'dark' : undefined}>
      <div className={display.isSmall ? 'frame small' : 'frame'}>
        {info && <iframe ref={frameRef} title="Covey" src="/phone.html" />}
      </div>
      <aside aria-label="Control panel">
        <header>
          <svg viewBox="-12 -10 120 120" aria-hidden>
            <path d={QUAIL_PATH} />
          </svg>
          <div>
            <h1>Covey preview</h1>
            <p>
              {preview
                ? `${formatInPhoenix(preview.platform.clock.now(), 'EEEE h:mm:ss a')} in Phoenix`
                : 'Waiting for the dev server…'}
            </p>
          </div>
          {info?.isSimulationEnabled && (
            <span className="badge">
              Traffic, reports and ads are simulated
            </span>
          )}
        </header>
        {preview && info && (
          <div className="columns">
            <div>
              <SignInCard logins={info.logins} onSignedIn={restartApp} />
              <CarCard preview={preview} />
              <MessagesCard preview={preview} />
            </div>
            <div>
              <PhoneCard
                preview={preview}
                display={display}
                onDisplayChange={setDisplay}
                onRestart={restartApp}
              />
              <SpeechCard speaker={preview.platform.speaker} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
}
