// The status bar and home indicator that a phone draws over the app.

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import { useEffect, useId, useSyncExternalStore } from 'react';
import { formatInPhoenix, SECOND_MS } from '../../src/helpers/time';
import type { Clock, Connectivity, StatusBarProps } from '../../src/platform';
import { Emitter } from '../../src/platform/Emitter';

const ICON_COLORS = { 'light-content': '#FFFFFF', 'dark-content': '#111114' };

/** Mounted status bars, oldest first, as React Native keeps them. */
const mountedStyles = new Map<string, StatusBarProps['barStyle']>();
const styleChanges = new Emitter<void>();

function getBarStyle() {
  return [...mountedStyles.values()].at(-1) ?? 'dark-content';
}

export function BrowserStatusBar({ barStyle }: StatusBarProps) {
  const key = useId();
  useEffect(() => {
    mountedStyles.set(key, barStyle);
    styleChanges.emit();
  }, [key, barStyle]);
  useEffect(
    () => () => {
      mountedStyles.delete(key);
      styleChanges.emit();
    },
    [key]
  );
  return null;
}

interface SystemBarsProps {
  clock: Clock;
  connectivity: Connectivity;
}

export function SystemBars({ clock, connectivity }: SystemBarsProps) {
  const barStyle = useSyncExternalStore(styleChanges.subscribe, getBarStyle);
  const time = useSyncExternalStore(
    onChange => clock.setInterval(onChange, SECOND_MS),
    () => formatInPhoenix(clock.now(), 'h:mm')
  );
  const isOnline = useSyncExternalStore(
    onChange => connectivity.onOnlineChange(onChange),
    () => connectivity.isOnline()
  );
  const color = ICON_COLORS[barStyle];
  const NetworkIcon = isOnline ? Signal : Plane;
  return (
    <div className="system-bars" style={{ color }} aria-hidden>
      <div className="status-bar" data-time={time}>
        <NetworkIcon color={color} size={17} strokeWidth={2.5} />
        <BatteryFull color={color} size={23} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
