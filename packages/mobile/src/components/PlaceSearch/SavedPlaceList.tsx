// The user's saved places whose label or address contains the search text.
import { useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';

import { useApi } from '../../context/AuthContext';
import { getPlacesQuery, HOME_LABEL, WORK_LABEL } from '../../services/places';
import type { Schemas } from '../../services/schemas';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

const iconsByLabel: Record<string, LucideIcon> = {
  [HOME_LABEL]: House,
  [WORK_LABEL]: Briefcase,
};

export function useMatchingPlaces(searchText: string): Schemas['Place'][] {
  const places = useQuery(getPlacesQuery(useApi())).data ?? [];
  return places.filter(place =>
    `${place.label} ${place.address}`
      .toLowerCase()
      .includes(searchText.toLowerCase())
  );
}

interface SavedPlaceListProps {
  places: readonly Schemas['Place'][];
  onSelect: (waypoint: Schemas['Waypoint']) => void;
}

export function SavedPlaceList({ places, onSelect }: SavedPlaceListProps) {
  if (places.length === 0) return null;
  return (
    <>
      <SectionLabel>Saved places</SectionLabel>
      <Card isList>
        {places.map(place => (
          <ListRow
            key={place.id}
            icon={iconsByLabel[place.label] ?? Star}
            title={place.label}
            subtitle={place.address}
            trailing={null}
            onPress={() => onSelect(place)}
          />
        ))}
      </Card>
    </>
  );
}
