// Credits the sources of the app's data.
import { useQuery } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Shapes from 'lucide-react-native/icons/shapes';
import Users from 'lucide-react-native/icons/users';

import {
  Card,
  Divider,
  EmptyState,
  ListRow,
  Logo,
  Screen,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { getRoadNetworkQuery } from '../../../services/roads';

const OPENSTREETMAP_CREDIT =
  '© OpenStreetMap contributors, under the Open Database License';

export function CreditsScreen() {
  const network = useQuery(getRoadNetworkQuery(useApi())).data;
  const roadCredit =
    network && !network.attribution
      ? 'An approximate map of the Valley, not for real driving'
      : OPENSTREETMAP_CREDIT;
  return (
    <Screen title="Credits">
      <EmptyState
        illustration={<Logo size={72} />}
        title="Covey"
        message="Named for the quail of the Sonoran Desert, who travel together and warn each other."
      />
      <Card isList>
        <ListRow
          icon={Users}
          title="Live speeds and reports"
          subtitle="The drivers on your roads"
        />
        <Divider />
        <ListRow
          icon={RadioTower}
          title="Official reports"
          subtitle="AZ 511, from the Arizona Department of Transportation"
        />
        <Divider />
        <ListRow icon={MapIcon} title="Roads" subtitle={roadCredit} />
        <Divider />
        <ListRow
          icon={Shapes}
          title="Icons"
          subtitle="Lucide, under the ISC License"
        />
      </Card>
    </Screen>
  );
}
