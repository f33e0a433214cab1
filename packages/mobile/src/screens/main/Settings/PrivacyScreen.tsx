// What Covey shares and keeps.
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';

import { Card, ListRow, Screen, SectionLabel } from '../../../components';
import { SharingFacts } from '../../../components/account/SharingFacts';

export function PrivacyScreen() {
  return (
    <Screen title="What is shared">
      <SharingFacts />
      <SectionLabel>With sharing on or off</SectionLabel>
      <Card isList>
        <ListRow
          icon={MessageSquarePlus}
          title="Reports you make"
          subtitle="Drivers see the spot, the time and your note, but not who sent it."
        />
        <ListRow
          icon={Megaphone}
          title="Ads"
          subtitle="Chosen from the roads on your routes. Advertisers see only totals."
        />
      </Card>
    </Screen>
  );
}
