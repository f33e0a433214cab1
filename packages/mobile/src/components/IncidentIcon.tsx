// An incident type's icon on its colored disc.
import Ban from 'lucide-react-native/icons/ban';
import CarFront from 'lucide-react-native/icons/car-front';
import Construction from 'lucide-react-native/icons/construction';
import Gauge from 'lucide-react-native/icons/gauge';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import type { Schemas } from '../services/schemas';
import { createStyles, radius, shadow, useTheme } from '../theme';
import { Icon } from './Icon';

const icons = {
  crash: CarFront,
  stalledVehicle: TriangleAlert,
  debris: PackageOpen,
  roadwork: Construction,
  police: Siren,
  heavySlowdown: Gauge,
  weatherHazard: Wind,
};

interface IncidentIconProps {
  type: Schemas['IncidentType'];
  isClosure?: boolean;
  size?: number;
  /** Adds the white outline and shadow of a map marker. */
  isOutlined?: boolean;
}

export function IncidentIcon({
  type,
  isClosure,
  size = 38,
  isOutlined,
}: IncidentIconProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors.incident[type];
  return (
    <View
      style={[
        styles.disc,
        isOutlined && styles.outlined,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Icon
        icon={isClosure ? Ban : icons[type]}
        size={Math.round(size * 0.53)}
        color="white"
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: {
    borderWidth: 2,
    borderColor: colors.white,
    boxShadow: shadow.floating,
  },
}));
