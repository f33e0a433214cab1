// Creates or edits a route, by planning it or by recording a drive.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  FieldError,
  MapSheetLayout,
  Notice,
  Row,
  SegmentedControl,
  Text,
} from '../../../components';
import { RouteEstimate } from '../../../components/routes/RouteEstimate';
import { RouteRoads } from '../../../components/routes/RouteRoads';
import { useRoutes } from '../../../hooks/useRoutes';
import type { ScreenProps } from '../../../navigation/types';
import { MAX_ROUTE_COUNT } from '../../../services/routes';
import { spacing } from '../../../theme';
import { EditorMap } from './EditorMap';
import { RecordControls } from './RecordControls';
import { RecordPanel } from './RecordPanel';
import { RouteFields } from './RouteFields';
import { useRouteEditor } from './useRouteEditor';
import { WaypointList } from './WaypointList';

const MODE_OPTIONS = [
  { value: 'planned', label: 'Plan', icon: MapPinned },
  { value: 'recorded', label: 'Record', icon: CircleDot },
] as const;

/** The heights in points of the sheet's parts. `frame` is its title and footer. */
const HEIGHTS = {
  frame: 184,
  modeControl: 56,
  fields: 146,
  waypoint: 48,
  panel: 150,
  progress: 104,
};

export function RouteEditorScreen({
  route: { params = {} },
}: ScreenProps<'RouteEditor'>) {
  const routes = useRoutes().data ?? [];
  const editor = useRouteEditor(params, routes);
  const { mode, form, plan, recording, path, isEditing } = editor;
  const color = useWatch({ control: form.control, name: 'color' });
  const isPlanning = mode === 'planned';
  const canChangeMode = !recording?.isRunning && (isEditing || !path);
  const newRouteTitle =
    editor.alternates.length > 0 ? 'New alternate' : 'New route';

  function getSheetHeight() {
    const panelHeight = recording?.isRunning ? HEIGHTS.progress : HEIGHTS.panel;
    return (
      HEIGHTS.frame +
      (canChangeMode ? HEIGHTS.modeControl : 0) +
      (path ? HEIGHTS.fields : 0) +
      (isPlanning
        ? HEIGHTS.waypoint * (plan.slots.length + 1) + spacing.md
        : 0) +
      (!isPlanning && !path ? panelHeight : 0)
    );
  }

  function renderControls() {
    const saveButton = path && (
      <Button
        label="Save route"
        isLoading={editor.isSaving}
        onPress={editor.submit}
        style={styles.saveButton}
      />
    );
    if (!isPlanning) {
      const target = {
        routeId: params.routeId,
        alternateOfRouteId: params.alternateOfRouteId,
      };
      return (
        <RecordControls
          recording={recording}
          target={target}
          saveButton={saveButton}
        />
      );
    }
    return (
      saveButton ?? (
        <Button
          label="Suggest path"
          icon={Sparkles}
          isDisabled={!plan.isComplete}
          isLoading={plan.isSuggesting}
          onPress={plan.requestPath}
        />
      )
    );
  }

  return (
    <MapSheetLayout
      sheetHeight={getSheetHeight()}
      renderMap={padding => (
        <EditorMap
          padding={padding}
          color={color}
          geometry={path?.geometry}
          slots={isPlanning ? plan.slots : undefined}
          recording={recording}
          alternates={editor.alternates}
          onPress={editor.handleMapPress}
        />
      )}
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          {renderControls()}
        </>
      }
    >
      <Row>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {isEditing ? 'Edit route' : newRouteTitle}
          </Text>
          {path && <RouteRoads path={path} />}
        </View>
        {path && <RouteEstimate estimateMin={path.estimateMin} />}
        {recording?.isRunning && (
          <Badge label="Recording" tone="danger" icon={CircleDot} />
        )}
      </Row>
      {!isEditing && routes.length >= MAX_ROUTE_COUNT && (
        <Notice
          icon={CircleAlert}
          title={`You have ${MAX_ROUTE_COUNT} routes`}
          message="That’s the most Covey keeps. Delete one to make room for this one."
        />
      )}
      {canChangeMode && (
        <SegmentedControl
          label="How to create the route"
          options={MODE_OPTIONS}
          value={mode}
          onChange={editor.setMode}
        />
      )}
      {path && <RouteFields form={form} path={path} onSubmit={editor.submit} />}
      {isPlanning && <WaypointList plan={plan} />}
      {isPlanning && !plan.isComplete && (
        <Text variant="caption" color="textSecondary" align="center">
          Search for a place, or tap it on the map.
        </Text>
      )}
      {!isPlanning && !path && (
        <RecordPanel recording={recording} review={editor.review} />
      )}
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, gap: 2 },
  saveButton: { flexGrow: 1 },
});
