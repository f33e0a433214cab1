// The ad operator's screens.
import type { Schemas } from '../services/schemas';
import { Stack } from './stack';

export type AdParamList = {
  AdList: undefined;
};

export function renderAdScreens(user: Schemas['User']) {
  return <Stack.Group navigationKey={user.role}>{null}</Stack.Group>;
}
