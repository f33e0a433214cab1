// Flags a driver's report for the moderators, with a preset reason.
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useState } from 'react';

import { ActionMenu, Badge, IconButton } from '../../../components';
import type { Schemas } from '../../../services/schemas';

const REASONS: {
  reason: Schemas['FlagReason'];
  icon: LucideIcon;
  label: string;
  subtitle: string;
}[] = [
  {
    reason: 'inaccurate',
    icon: MapPinX,
    label: 'Inaccurate',
    subtitle: 'The wrong type or place, or it never happened',
  },
  {
    reason: 'offensive',
    icon: MessageSquareWarning,
    label: 'Offensive',
    subtitle: 'Abusive or private details in the note',
  },
  {
    reason: 'spam',
    icon: Megaphone,
    label: 'Spam',
    subtitle: 'Advertising or a prank',
  },
  {
    reason: 'other',
    icon: Ellipsis,
    label: 'Other',
    subtitle: 'Something else is wrong with it',
  },
];

interface FlagButtonProps {
  hasFlagged: boolean;
  onFlag: (reason: Schemas['FlagReason']) => void;
}

export function FlagButton({ hasFlagged, onFlag }: FlagButtonProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      {hasFlagged ? (
        <Badge label="Flagged" icon={Flag} />
      ) : (
        <IconButton
          icon={Flag}
          label="Flag"
          variant="plain"
          color="textSecondary"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Flag this report"
        subtitle="What’s wrong with it?"
        actions={REASONS.map(({ reason, ...action }) => ({
          ...action,
          onPress: () => onFlag(reason),
        }))}
      />
    </>
  );
}
