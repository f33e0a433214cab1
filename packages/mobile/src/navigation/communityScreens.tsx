// The screens of a route's daily community.
import { Stack } from './stack';

export type CommunityParamList = {
  Today: { routeId: string };
};

export function renderCommunityScreens() {
  return <Stack.Group>{null}</Stack.Group>;
}
