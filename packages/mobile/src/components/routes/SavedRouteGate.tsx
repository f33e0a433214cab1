// Renders a screen about one saved route, or the state that stands in for it
// while the route is loading, unavailable or deleted.
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';

import { useSavedRoute } from '../../hooks/useRoutes';
import { useStackNavigation } from '../../navigation/stack';
import type { Schemas } from '../../services/schemas';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';

interface SavedRouteGateProps {
  routeId: string | undefined;
  children: (route: Schemas['Route']) => ReactNode;
}

export function SavedRouteGate({ routeId, children }: SavedRouteGateProps) {
  const navigation = useStackNavigation();
  const query = useSavedRoute(routeId);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={RouteOff}
            title="This route was deleted"
            action={{
              label: 'See your routes',
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
