// What sharing sends, and what other drivers never see.
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';

import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

export function SharingFacts() {
  return (
    <>
      <SectionLabel>What you share</SectionLabel>
      <Card isList>
        <ListRow
          icon={Gauge}
          title="Your speed and your road"
          subtitle="Only during a drive that you start. Deleted after 24 hours."
        />
        <ListRow
          icon={Users}
          title="One more in the count"
          subtitle="Others see only totals of three or more."
        />
      </Card>
      <SectionLabel>What no other driver sees</SectionLabel>
      <Card isList>
        <ListRow
          leading={<IconDisc icon={EyeOff} tone="success" size={34} />}
          title="Your name or your car"
          subtitle="You never appear on anyone’s map."
        />
        <ListRow
          leading={<IconDisc icon={House} tone="success" size={34} />}
          title="Your home, work and routes"
          subtitle="Side streets at each end are left out."
        />
      </Card>
    </>
  );
}
