// The saved places, streets and intersections that match the search text.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';

import { useApi } from '../../context/AuthContext';
import type { Point } from '../../helpers/geometry';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getRoadSearchQuery } from '../../services/roads';
import type { Schemas } from '../../services/schemas';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { QueryState } from '../QueryState';
import { SkeletonCards } from '../Skeleton';
import { SavedPlaceList, useMatchingPlaces } from './SavedPlaceList';

interface SearchResultsProps {
  searchText: string;
  near: Point | undefined;
  hasSavedPlaces: boolean;
  onSelect: (waypoint: Schemas['Waypoint']) => void;
}

export function SearchResults({
  searchText,
  near,
  hasSavedPlaces,
  onSelect,
}: SearchResultsProps) {
  const matchingPlaces = useMatchingPlaces(searchText);
  const places = hasSavedPlaces ? matchingPlaces : [];
  const query = useQuery({
    ...getRoadSearchQuery(useApi(), useDebouncedValue(searchText), near),
    placeholderData: keepPreviousData,
  });

  function renderResults(results: Schemas['SearchResult'][]) {
    if (results.length === 0) {
      return (
        places.length === 0 && (
          <Notice
            icon={SearchX}
            tone="action"
            title="No matching streets"
            message="Try two cross streets, like “Ray & Dobson”."
          />
        )
      );
    }
    return (
      <Card isList>
        {results.map((result, index) => (
          <ListRow
            key={index}
            icon={result.kind === 'street' ? Signpost : MapPin}
            title={result.label}
            subtitle={result.detail}
            trailing={null}
            onPress={() => onSelect(result)}
          />
        ))}
      </Card>
    );
  }

  return (
    <>
      <SavedPlaceList places={places} onSelect={onSelect} />
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {renderResults}
      </QueryState>
    </>
  );
}
