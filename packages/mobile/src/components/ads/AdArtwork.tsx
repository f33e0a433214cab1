// An ad's picture as a rounded square, or a storefront when it has none.
import Store from 'lucide-react-native/icons/store';
import { Image, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';

interface AdArtworkProps {
  /** A path on the server, or empty. */
  imageUrl: string;
  size?: number;
}

export function AdArtwork({ imageUrl, size = 52 }: AdArtworkProps) {
  const styles = useStyles();
  const { apiUrl } = usePlatform();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: Math.min(size / 4, 22) },
      ]}
    >
      <Icon icon={Store} size={Math.round(size * 0.45)} color="action" />
      {!!imageUrl && (
        <Image
          source={{ uri: apiUrl + imageUrl }}
          resizeMode="cover"
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.actionTint,
  },
  image: { ...StyleSheet.absoluteFill },
}));
