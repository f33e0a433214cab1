// The way to a staff member's screens.
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shield from 'lucide-react-native/icons/shield';

import { useUser } from '../../context/AuthContext';
import { useStackNavigation } from '../../navigation/stack';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

const toolsByRole = {
  moderator: {
    screen: 'ModerationQueue',
    icon: Shield,
    title: 'Moderation',
    subtitle: 'Review flagged and disputed reports',
  },
  adOperator: {
    screen: 'AdList',
    icon: Megaphone,
    title: 'Ads',
    subtitle: 'Create, schedule and measure ads',
  },
} as const;

export function StaffSection() {
  const navigation = useStackNavigation();
  const { role } = useUser();
  if (role === 'driver') return null;
  const { screen, ...rowProps } = toolsByRole[role];
  return (
    <>
      <SectionLabel>Staff</SectionLabel>
      <Card isList>
        <ListRow {...rowProps} onPress={() => navigation.navigate(screen)} />
      </Card>
    </>
  );
}
