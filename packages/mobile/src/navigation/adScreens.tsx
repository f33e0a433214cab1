// The ad operator's screens.
import { AdEditorScreen } from '../screens/admin/AdEditor/AdEditorScreen';
import { AdListScreen } from '../screens/admin/AdList/AdListScreen';
import { AdReportScreen } from '../screens/admin/AdReport/AdReportScreen';
import type { Schemas } from '../services/schemas';
import { Stack } from './stack';

export type AdParamList = {
  AdList: undefined;
  AdEditor: { adId: string } | undefined;
  AdReport: { adId: string; title: string };
};

export function renderAdScreens(user: Schemas['User']) {
  if (user.role !== 'adOperator') return null;
  return (
    <Stack.Group>
      <Stack.Screen name="AdList" component={AdListScreen} />
      <Stack.Screen name="AdEditor" component={AdEditorScreen} />
      <Stack.Screen name="AdReport" component={AdReportScreen} />
    </Stack.Group>
  );
}
