// The platform's map in the active theme.
import { usePlatform } from '../../context/PlatformContext';
import type { MapViewProps } from '../../platform';
import { useTheme } from '../../theme';

export type ThemedMapProps = Omit<MapViewProps, 'isDark'>;

export function ThemedMap(props: ThemedMapProps) {
  const { MapView } = usePlatform();
  return <MapView isDark={useTheme().isDark} {...props} />;
}
