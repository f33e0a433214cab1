// A route's delay against its usual time, or that it is closed.
import { describeDelay } from '../helpers/routeRanking';
import type { Schemas } from '../services/schemas';
import { Badge } from './Badge';

interface DelayBadgeProps {
  route: Pick<Schemas['Route'], 'delayMin' | 'isClosed' | 'liveShare'>;
}

export function DelayBadge({ route }: DelayBadgeProps) {
  if (route.isClosed) return <Badge label="Road closed" tone="danger" />;
  // "On time" would be a guess.
  if (route.liveShare === 0 && route.delayMin < 1) return null;
  return <Badge {...describeDelay(route.delayMin)} />;
}
