// Hands the phone's services to components.
import type { PlatformServices } from '../platform';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');
