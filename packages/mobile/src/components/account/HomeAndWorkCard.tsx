// The card on which the user sets home and work.
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';

import { useHomeAndWork } from '../../hooks/usePlaces';
import { HOME_LABEL, WORK_LABEL } from '../../services/places';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { PlaceRow } from './PlaceRow';

export function HomeAndWorkCard() {
  const { home, work } = useHomeAndWork();
  return (
    <Card isList>
      <PlaceRow label={HOME_LABEL} icon={House} place={home} />
      <Divider />
      <PlaceRow label={WORK_LABEL} icon={Briefcase} place={work} />
    </Card>
  );
}
