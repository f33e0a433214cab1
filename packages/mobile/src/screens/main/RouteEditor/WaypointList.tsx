// The start, stops and end of a plan: tap one to choose it, swap neighbors to
// reorder them.
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import {
  FieldError,
  Icon,
  IconButton,
  PlaceSearch,
  Row,
  Text,
  Touchable,
  WaypointMark,
} from '../../../components';
import { capitalizeFirst } from '../../../helpers/format';
import { ApiError, getErrorMessage } from '../../../services/apiError';
import { createStyles, radius, spacing, touchTarget } from '../../../theme';
import { MAX_WAYPOINT_COUNT, type Plan } from './usePlan';

const ROW_HEIGHT = 48;

function getSlotName(index: number, slotCount: number): string {
  if (index === 0) return 'start';
  return index === slotCount - 1 ? 'end' : `stop ${index}`;
}

interface WaypointListProps {
  plan: Plan;
}

export function WaypointList({ plan }: WaypointListProps) {
  const styles = useStyles();
  const [searchTarget, setSearchTarget] = useState<number | 'newStop'>();
  const { slots, error } = plan;
  const slotErrors = slots.map((_, index) =>
    error instanceof ApiError
      ? error.fieldErrors[`waypoints.${index}`]
      : undefined
  );

  function renderSlot(index: number) {
    const label = slots[index]?.label;
    const name = getSlotName(index, slots.length);
    return (
      <View key={index}>
        {index > 0 && (
          <View style={styles.separator}>
            <View style={styles.line} />
            <IconButton
              icon={ArrowUpDown}
              label={`Swap ${getSlotName(index - 1, slots.length)} and ${name}`}
              variant="plain"
              color="actionOnFill"
              onPress={() => plan.swapWithNext(index - 1)}
            />
          </View>
        )}
        <Row gap={0} style={styles.slot}>
          <Touchable
            aria-label={
              label ? `${capitalizeFirst(name)}: ${label}` : `Choose ${name}`
            }
            onPress={() => setSearchTarget(index)}
            style={styles.field}
          >
            <View style={styles.mark}>
              <WaypointMark index={index} waypointCount={slots.length} />
            </View>
            <Text
              variant={label ? 'bodyStrong' : 'body'}
              color={label ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={styles.label}
            >
              {label ?? `Choose ${name}`}
            </Text>
          </Touchable>
          {slots.length > 2 && (
            <IconButton
              icon={X}
              label={`Remove ${name}`}
              variant="plain"
              color="textSecondary"
              onPress={() => plan.removeWaypoint(index)}
            />
          )}
        </Row>
        {!!slotErrors[index] && (
          <View style={styles.error}>
            <FieldError message={slotErrors[index]} />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <View style={styles.list}>
        {slots.map((_, index) => renderSlot(index))}
        {plan.isComplete && slots.length < MAX_WAYPOINT_COUNT && (
          <Touchable
            aria-label="Add stop"
            onPress={() => setSearchTarget('newStop')}
            style={[styles.field, styles.addStop]}
          >
            <Icon icon={Plus} size={18} color="actionOnFill" />
            <Text variant="bodyStrong" color="actionOnFill">
              Add stop
            </Text>
          </Touchable>
        )}
      </View>
      {error && !slotErrors.some(Boolean) && (
        <FieldError message={getErrorMessage(error)} />
      )}
      <PlaceSearch
        isOpen={searchTarget !== undefined}
        title={
          typeof searchTarget === 'number'
            ? `Choose ${getSlotName(searchTarget, slots.length)}`
            : 'Add stop'
        }
        near={plan.waypoints[0]}
        onSelect={waypoint =>
          typeof searchTarget === 'number'
            ? plan.setWaypoint(searchTarget, waypoint)
            : plan.addStop(waypoint)
        }
        onClose={() => setSearchTarget(undefined)}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  list: { borderRadius: radius.control, backgroundColor: colors.fill },
  slot: { marginRight: touchTarget.standard },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
    paddingLeft: 14,
  },
  mark: { width: 18, alignItems: 'center' },
  label: { flex: 1, paddingVertical: 6 },
  // The swap button straddles the line between the two rows that it swaps.
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -touchTarget.standard / 2,
    marginLeft: 44,
    pointerEvents: 'box-none',
  },
  line: { flex: 1, height: 1, backgroundColor: colors.handle, opacity: 0.5 },
  error: {
    paddingLeft: 44,
    paddingRight: touchTarget.standard,
    paddingBottom: spacing.sm,
  },
  addStop: {
    minHeight: touchTarget.standard,
    borderTopWidth: 1,
    borderTopColor: colors.sheet,
  },
}));
