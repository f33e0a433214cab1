// Tells a suspended user what still works. Renders nothing for anyone else.
import Ban from 'lucide-react-native/icons/ban';

import { useUser } from '../../context/AuthContext';
import { Notice } from '../Notice';

export function SuspendedNotice() {
  if (!useUser().suspended) return null;
  return (
    <Notice
      icon={Ban}
      tone="danger"
      title="Your account is suspended"
      message="A moderator paused your reports, votes, flags and speed sharing. Your routes and alerts still work."
    />
  );
}
