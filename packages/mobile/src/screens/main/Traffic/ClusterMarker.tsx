// The icon of a cluster's most urgent incident, with the number of its members.
import { View } from 'react-native';

import { IncidentIcon, Text } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import type { IncidentCluster } from './clusterIncidents';

interface ClusterMarkerProps {
  cluster: IncidentCluster;
}

export function ClusterMarker({ cluster }: ClusterMarkerProps) {
  const styles = useStyles();
  const { type, isClosure } = cluster.leader;
  return (
    <View style={styles.marker}>
      <IncidentIcon type={type} isClosure={isClosure} size={32} isOutlined />
      <View style={styles.count}>
        <Text variant="micro" color="white" allowFontScaling={false}>
          {cluster.members.length}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Android clips a marker to its bounds, so the padding holds the count.
  marker: { padding: 6 },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderWidth: 1.5,
    borderColor: colors.white,
    borderRadius: radius.pill,
    backgroundColor: colors.black,
  },
}));
