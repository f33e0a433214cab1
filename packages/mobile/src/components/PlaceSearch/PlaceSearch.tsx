// A full-screen picker of one place: by search, from the saved places, from the
// phone's position or on the map.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import type { Point } from '../../helpers/geometry';
import { MAX_SEARCH_TEXT_LENGTH } from '../../services/roads';
import type { Schemas } from '../../services/schemas';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { TextField } from '../TextField';
import { MapPointPicker } from './MapPointPicker';
import { PlaceShortcuts } from './PlaceShortcuts';
import { SearchResults } from './SearchResults';

interface PlaceSearchProps {
  isOpen: boolean;
  title: string;
  /** Called before `onClose`. */
  onSelect: (waypoint: Schemas['Waypoint']) => void;
  onClose: () => void;
  /** Ranks results by their distance from here, and centers the map. */
  near?: Point;
  hasSavedPlaces?: boolean;
}

export function PlaceSearch({ isOpen, ...contentProps }: PlaceSearchProps) {
  return isOpen ? <OpenPlaceSearch {...contentProps} /> : null;
}

function OpenPlaceSearch({
  title,
  onSelect,
  onClose,
  near,
  hasSavedPlaces = true,
}: Omit<PlaceSearchProps, 'isOpen'>) {
  const [text, setText] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const searchText = text.trim();
  const goBack = isMapShown ? () => setIsMapShown(false) : onClose;

  function selectPlace({ lat, lng, label }: Schemas['Waypoint']) {
    onSelect({ lat, lng, label });
    onClose();
  }

  return (
    <FullScreenModal onBack={goBack}>
      {isMapShown ? (
        <MapPointPicker
          title={title}
          near={near}
          onSelect={selectPlace}
          onBack={goBack}
        />
      ) : (
        <Screen title={title} onBack={goBack}>
          <TextField
            label="Street or intersection"
            isLabelHidden
            icon={Search}
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_TEXT_LENGTH}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              !!text && (
                <IconButton
                  icon={X}
                  label="Clear search"
                  variant="plain"
                  color="textSecondary"
                  onPress={() => setText('')}
                />
              )
            }
          />
          {!!searchText && (
            <SearchResults
              searchText={searchText}
              near={near}
              hasSavedPlaces={hasSavedPlaces}
              onSelect={selectPlace}
            />
          )}
          <PlaceShortcuts
            hasSavedPlaces={hasSavedPlaces && !searchText}
            onSelect={selectPlace}
            onShowMap={() => setIsMapShown(true)}
          />
        </Screen>
      )}
    </FullScreenModal>
  );
}
