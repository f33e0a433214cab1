// What to tap next on the map, and what it does.
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import { View } from 'react-native';

import { ListRow } from '../../../components';

const instructions = {
  firstStart: {
    icon: Pointer,
    title: 'Tap where the stretch starts',
    subtitle: 'Your two taps set the direction.',
  },
  nextStart: {
    icon: Pointer,
    title: 'Tap to add another stretch',
    subtitle: 'First its start, then its end.',
  },
  end: {
    icon: MapPin,
    title: 'Now tap where it ends',
    subtitle: 'On this road or the next.',
  },
  center: {
    icon: CircleDot,
    title: 'Tap the business on the map',
    subtitle: 'Covers main roads, both ways.',
  },
};

interface InstructionProps {
  isRadius: boolean;
  hasPin: boolean;
  hasTargets: boolean;
}

function getStep({ isRadius, hasPin, hasTargets }: InstructionProps) {
  if (isRadius) return 'center';
  if (hasPin) return 'end';
  return hasTargets ? 'nextStart' : 'firstStart';
}

export function Instruction(props: InstructionProps) {
  return (
    <View aria-live="polite">
      <ListRow {...instructions[getStep(props)]} />
    </View>
  );
}
