// Finds one direction of a road by name, then the part between two cross streets.
import { useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  Icon,
  ListRow,
  QueryState,
  RoadShield,
  Screen,
  TextField,
} from '../../../components';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { useApi } from '../../../context/AuthContext';
import { formatMiles, joinDetails } from '../../../helpers/format';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import {
  getAdRoadsQuery,
  MAX_AD_SEARCH_LENGTH,
} from '../../../services/adAdmin';
import type { Schemas } from '../../../services/schemas';
import { CrossStreetPicker } from './CrossStreetPicker';

interface RoadSearchProps {
  /** Called before `onClose`. */
  onSelect: (segmentIds: string[]) => void;
  onClose: () => void;
}

export function RoadSearch({ onSelect, onClose }: RoadSearchProps) {
  const [text, setText] = useState('');
  const [road, setRoad] = useState<Schemas['AdRoad']>();
  const search = useDebouncedValue(text.trim());
  const query = useQuery(getAdRoadsQuery(useApi(), search));
  const goBack = road ? () => setRoad(undefined) : onClose;

  function selectSegments(segmentIds: string[]) {
    onSelect(segmentIds);
    onClose();
  }

  function renderRoads(roads: Schemas['AdRoad'][]) {
    if (roads.length === 0)
      return (
        <EmptyState
          icon={Search}
          title="No roads found"
          message="Check the spelling. Residential streets can’t be chosen."
        />
      );
    return (
      <Card isList>
        {roads.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            subtitle={joinDetails(
              `${item.crossStreets[0]?.name} to ${item.crossStreets.at(-1)?.name}`,
              formatMiles(item.lengthMi)
            )}
            leading={
              <View style={styles.sign}>
                {item.road.ref ? (
                  <RoadShield roadRef={item.road.ref} />
                ) : (
                  <Icon icon={Signpost} color="textSecondary" />
                )}
              </View>
            }
            onPress={() => setRoad(item)}
          />
        ))}
      </Card>
    );
  }

  return (
    <FullScreenModal onBack={goBack}>
      {road ? (
        <CrossStreetPicker
          road={road}
          onSelect={selectSegments}
          onBack={goBack}
        />
      ) : (
        <Screen title="Find a road" onBack={goBack}>
          <TextField
            label="Road name"
            isLabelHidden
            icon={Search}
            value={text}
            onChangeText={setText}
            maxLength={MAX_AD_SEARCH_LENGTH}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
          />
          {search ? (
            <QueryState query={query}>{renderRoads}</QueryState>
          ) : (
            <EmptyState
              icon={Signpost}
              title="Which road?"
              message="Try “Chandler Blvd” or “101 north.”"
            />
          )}
        </Screen>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ sign: { width: 36, alignItems: 'center' } });
