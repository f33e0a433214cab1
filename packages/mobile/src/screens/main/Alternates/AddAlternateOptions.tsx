// The three ways to add an alternate: suggested, recorded or already saved.
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import { ListRow, SectionLabel, Sheet } from '../../../components';
import { RouteColorDot } from '../../../components/routes/RouteColorDot';
import { getEndWaypoints, hasSameEnds } from '../../../helpers/routeEnds';
import { useStackNavigation } from '../../../navigation/stack';
import type { Schemas } from '../../../services/schemas';

type Route = Schemas['Route'];

interface AddAlternateOptionsProps {
  route: Route;
  /** The saved routes outside the group of `route`. */
  otherRoutes: readonly Route[];
  onAddSavedRoute: (route: Route) => void;
}

export function AddAlternateOptions({
  route,
  otherRoutes,
  onAddSavedRoute,
}: AddAlternateOptionsProps) {
  const navigation = useStackNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const editorParams = {
    alternateOfRouteId: route.id,
    waypoints: getEndWaypoints(route),
  };
  const sortedRoutes = [...otherRoutes].sort(
    (a, b) => Number(hasSameEnds(b, route)) - Number(hasSameEnds(a, route))
  );

  return (
    <>
      <SectionLabel>Add an alternate</SectionLabel>
      <View>
        <ListRow
          icon={Sparkles}
          title="Suggest a different path"
          subtitle="Same trip, other roads"
          onPress={() => navigation.navigate('RouteEditor', editorParams)}
        />
        <ListRow
          icon={CircleDot}
          title="Record one"
          subtitle="Drive your own way once"
          onPress={() =>
            navigation.navigate('RouteEditor', {
              ...editorParams,
              mode: 'recorded',
            })
          }
        />
        {otherRoutes.length > 0 && (
          <ListRow
            icon={ListPlus}
            title="Add a saved route"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </View>
      <Sheet
        title="Add a saved route"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <View>
          {sortedRoutes.map(other => (
            <ListRow
              key={other.id}
              leading={<RouteColorDot color={other.color} />}
              title={other.name}
              subtitle={
                hasSameEnds(other, route)
                  ? 'Same start and end'
                  : getEndWaypoints(other)
                      .map(({ label }) => label)
                      .join(' to ')
              }
              onPress={() => {
                setIsPickerOpen(false);
                onAddSavedRoute(other);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
