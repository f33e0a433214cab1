// Home before the first route.
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Button, EmptyState } from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useHomeAndWork } from '../../../hooks/usePlaces';
import { useStackNavigation } from '../../../navigation/stack';
import { spacing, useTheme } from '../../../theme';

export function NoRoutes() {
  const navigation = useStackNavigation();
  const { home, work } = useHomeAndWork();
  const waypoints = [home, work].flatMap(place =>
    place ? { lat: place.lat, lng: place.lng, label: place.label } : []
  );
  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          illustration={<RouteIllustration />}
          title="No routes yet"
          message="Save the way you really drive. Covey watches it and tells you what’s ahead."
          action={{
            label: 'Create route',
            onPress: () => navigation.navigate('RouteEditor'),
          }}
        />
        {waypoints.length === 2 && (
          <Button
            label="Plan Home to Work"
            variant="plain"
            onPress={() =>
              navigation.navigate('RouteEditor', { waypoints, name: 'Commute' })
            }
            style={styles.shortcut}
          />
        )}
      </View>
    </View>
  );
}

function RouteIllustration() {
  const { colors } = useTheme();
  const scale = useIsNarrowScreen() ? 0.7 : 1;
  return (
    <View aria-hidden>
      <Svg width={240 * scale} height={160 * scale} viewBox="0 0 240 160">
        <Rect width={240} height={160} rx={22} fill={colors.card} />
        <Path
          d="M0 40h240M0 80h240M0 120h240M48 0v160M96 0v160M144 0v160M192 0v160"
          stroke={colors.page}
          strokeWidth={5}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M48 120V56q0-16 16-16h128"
            stroke={colors.actionMuted}
            strokeWidth={5}
          />
          <Path
            d="M48 120h80q16 0 16-16v-8q0-16 16-16h16q16 0 16-16V40"
            stroke={colors.traffic.green}
            strokeWidth={7}
          />
          <Path
            d="M112 120h16q16 0 16-16v-6"
            stroke={colors.traffic.yellow}
            strokeWidth={7}
          />
        </G>
        <G stroke={colors.white} strokeWidth={3}>
          <Circle cx={48} cy={120} r={8.5} fill={colors.brand} />
          <Rect
            x={184}
            y={32}
            width={16}
            height={16}
            rx={3}
            fill={colors.black}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  shortcut: { marginTop: -spacing.lg },
});
