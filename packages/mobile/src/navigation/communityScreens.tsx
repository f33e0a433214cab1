// The screens of a route's daily community.
import { TodayScreen } from '../screens/main/Today/TodayScreen';
import { Stack } from './stack';

export type CommunityParamList = {
  Today: { routeId: string };
};

export function renderCommunityScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Today" component={TodayScreen} />
    </Stack.Group>
  );
}
