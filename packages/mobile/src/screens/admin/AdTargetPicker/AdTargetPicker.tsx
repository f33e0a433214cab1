// Picks an ad's roads: two taps on the map, a road by name, or a circle.
import { useMutation } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  FieldError,
  fitCamera,
  IconButton,
  MapSheetLayout,
  Row,
  SegmentedControl,
  Text,
  ThemedMap,
  WaypointMark,
} from '../../../components';
import { PlaceSearch } from '../../../components/PlaceSearch/PlaceSearch';
import { useApi } from '../../../context/AuthContext';
import { usePlatform } from '../../../context/PlatformContext';
import type { Point } from '../../../helpers/geometry';
import {
  type AdTarget,
  findTargets,
  type TargetRequest,
} from '../../../services/adAdmin';
import { getErrorMessage } from '../../../services/apiError';
import { useTheme } from '../../../theme';
import { AudienceLine } from './AudienceLine';
import { Instruction } from './Instruction';
import { mergeTargets } from './mergeTargets';
import { RoadSearch } from './RoadSearch';
import { TargetChips } from './TargetChips';
import {
  buildCircle,
  buildTargetOverlays,
  listCirclePoints,
  listTargetPoints,
} from './targetOverlays';

/** Fits the instruction, a row of chips and the audience. */
const SHEET_HEIGHT = 312;

const modeOptions = [
  { value: 'section', label: 'Tap roads' },
  { value: 'search', label: 'Search' },
  { value: 'radius', label: 'Radius' },
] as const;

type Mode = (typeof modeOptions)[number]['value'];

const radiusOptions = ['0.5', '1', '2', '3'].map(value => ({
  value,
  label: `${value} mi`,
}));

interface AdTargetPickerProps {
  targets: AdTarget[];
  onChange: (targets: AdTarget[]) => void;
  onDone: () => void;
}

export function AdTargetPicker({
  targets,
  onChange,
  onDone,
}: AdTargetPickerProps) {
  const api = useApi();
  const { haptics } = usePlatform();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [mode, setMode] = useState<Mode>('section');
  /** The first tap of a section, or the center of a circle. */
  const [pin, setPin] = useState<Point>();
  const [radiusText, setRadiusText] = useState('1');
  const [isFindingPlace, setIsFindingPlace] = useState(false);
  const [cameraPoints, setCameraPoints] = useState(() =>
    listTargetPoints(targets)
  );
  const lookup = useMutation({
    mutationFn: (request: TargetRequest) => findTargets(api, request),
  });
  const circle =
    mode === 'radius' && pin
      ? { center: pin, radiusMi: Number(radiusText) }
      : undefined;
  const overlays = buildTargetOverlays(targets, colors);

  function addTargets(request: TargetRequest) {
    lookup.mutate(request, {
      onSuccess: additions => {
        const mergedTargets = mergeTargets(targets, additions);
        haptics.trigger('selection');
        onChange(mergedTargets);
        // The map stays still while the operator taps further sections.
        if (request.method !== 'section' || targets.length === 0)
          setCameraPoints(listTargetPoints(mergedTargets));
      },
      onSettled: () => setPin(undefined),
    });
  }

  function handleMapPress(point: Point) {
    if (lookup.isPending) return;
    if (mode === 'section' && pin)
      return addTargets({ method: 'section', body: { from: pin, to: point } });
    lookup.reset();
    setPin(point);
  }

  function selectMode(nextMode: Mode) {
    setMode(nextMode);
    setPin(undefined);
  }

  function showPlace({ lat, lng }: Point) {
    const center = { lat, lng };
    setCameraPoints(listCirclePoints({ center, radiusMi: 2.5 }));
    if (mode === 'radius') setPin(center);
  }

  return (
    <>
      <MapSheetLayout
        sheetHeight={SHEET_HEIGHT + insets.bottom}
        renderMap={padding => (
          <ThemedMap
            accessibilityLabel="Map of the ad’s roads"
            camera={fitCamera(cameraPoints, padding)}
            lines={overlays.lines}
            circles={
              circle
                ? [...overlays.circles, buildCircle('draft', circle, colors)]
                : overlays.circles
            }
            markers={
              pin
                ? [
                    ...overlays.markers,
                    {
                      id: 'pin',
                      point: pin,
                      content: <WaypointMark index={0} waypointCount={2} />,
                    },
                  ]
                : overlays.markers
            }
            onPress={handleMapPress}
          />
        )}
        headerRight={
          <IconButton
            icon={Search}
            label="Go to an intersection"
            onPress={() => setIsFindingPlace(true)}
          />
        }
        footer={
          circle ? (
            <Button
              label="Add these roads"
              isLoading={lookup.isPending}
              onPress={() => addTargets({ method: 'radius', body: circle })}
            />
          ) : (
            <Button
              label="Done"
              isLoading={lookup.isPending}
              onPress={onDone}
            />
          )
        }
      >
        <SegmentedControl
          label="How to choose roads"
          options={modeOptions}
          value={mode}
          onChange={selectMode}
        />
        {circle ? (
          <SegmentedControl
            label="Radius"
            options={radiusOptions}
            value={radiusText}
            onChange={setRadiusText}
          />
        ) : (
          <Instruction
            isRadius={mode === 'radius'}
            hasPin={!!pin}
            hasTargets={targets.length > 0}
          />
        )}
        {lookup.isError && (
          <FieldError message={getErrorMessage(lookup.error)} />
        )}
        {targets.length === 0 ? (
          <Text variant="caption" color="textSecondary">
            The roads you choose appear here, with the number of drivers who use
            them.
          </Text>
        ) : (
          <View>
            <AudienceLine targets={targets} />
            <Row>
              <TargetChips targets={targets} onChange={onChange} />
            </Row>
          </View>
        )}
      </MapSheetLayout>
      {mode === 'search' && (
        <RoadSearch
          onSelect={segmentIds =>
            addTargets({ method: 'segments', body: { segmentIds } })
          }
          onClose={() => selectMode('section')}
        />
      )}
      <PlaceSearch
        isOpen={isFindingPlace}
        title="Go to"
        hasSavedPlaces={false}
        onSelect={showPlace}
        onClose={() => setIsFindingPlace(false)}
      />
    </>
  );
}
