// Picks the part of a road between two of its cross streets, or all of it.
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Screen, Text, Touchable } from '../../../components';
import { formatMiles } from '../../../helpers/format';
import type { Schemas } from '../../../services/schemas';
import { createStyles, radius, spacing, touchTarget } from '../../../theme';

interface CrossStreetPickerProps {
  road: Schemas['AdRoad'];
  onSelect: (segmentIds: string[]) => void;
  onBack: () => void;
}

export function CrossStreetPicker({
  road,
  onSelect,
  onBack,
}: CrossStreetPickerProps) {
  const styles = useStyles();
  /** Up to two indexes into `road.crossStreets`, ascending. */
  const [indexes, setIndexes] = useState<number[]>([]);
  const [firstIndex = Infinity, lastIndex = firstIndex] = indexes;
  const [from, to] = indexes.map(index => road.crossStreets[index]);

  function toggleStreet(index: number) {
    if (indexes.includes(index))
      setIndexes(indexes.filter(other => other !== index));
    else
      setIndexes(
        indexes.length === 1
          ? [firstIndex, index].sort((a, b) => a - b)
          : [index]
      );
  }

  return (
    <Screen
      title={road.label}
      onBack={onBack}
      footer={
        from ? (
          <Button
            label={
              to ? `Add ${from.name} to ${to.name}` : 'Now choose where it ends'
            }
            isDisabled={!to}
            onPress={() =>
              onSelect(
                road.segmentIds.slice(from.segmentIndex, to?.segmentIndex)
              )
            }
          />
        ) : (
          <Button
            label={`Add all ${formatMiles(road.lengthMi)}`}
            variant="tinted"
            onPress={() => onSelect(road.segmentIds)}
          />
        )
      }
    >
      <Text color="textSecondary">
        Choose the cross streets where the stretch starts and ends.
      </Text>
      <Card isList>
        {road.crossStreets.map(({ name }, index) => {
          const isEnd = indexes.includes(index);
          const isIncluded = index >= firstIndex && index <= lastIndex;
          return (
            <Touchable
              key={index}
              role="checkbox"
              aria-label={name}
              aria-checked={isEnd}
              onPress={() => toggleStreet(index)}
              style={styles.street}
            >
              <View style={styles.track}>
                <View
                  style={[
                    styles.line,
                    index > 0 && styles.road,
                    isIncluded && index > firstIndex && styles.includedRoad,
                  ]}
                />
                <View
                  style={[
                    styles.stop,
                    isIncluded && styles.includedStop,
                    isEnd && styles.includedRoad,
                  ]}
                />
                <View
                  style={[
                    styles.line,
                    index < road.crossStreets.length - 1 && styles.road,
                    isIncluded && index < lastIndex && styles.includedRoad,
                  ]}
                />
              </View>
              <Text
                variant={isEnd ? 'bodyStrong' : 'body'}
                color={isIncluded ? 'action' : 'text'}
                style={styles.name}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  street: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.standard,
  },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 4 },
  road: { backgroundColor: colors.handle },
  includedRoad: { backgroundColor: colors.action },
  stop: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.handle,
  },
  includedStop: { borderColor: colors.action },
  name: { flex: 1 },
}));
