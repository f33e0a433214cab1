// Codegen specification of the app's own native module, which covers what no
// library offers: CoveyDeviceModule.kt and RCTCoveyDevice.mm.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The build's COVEY_API_URL. */
  getApiUrl(): string;
  /** False on Android when the build has no Google Maps key. */
  canShowMap(): boolean;
  /**
   * `granted` for precise location, otherwise `undetermined` or `denied`.
   * Android cannot tell those two apart and reports `undetermined`.
   */
  getLocationPermission(): string;
  /** True while a cellular or Internet call is ringing or connected. */
  isCallActive(): boolean;
  /** Writes a temporary file and opens the share sheet for it. */
  shareTextFile(
    fileName: string,
    mimeType: string,
    content: string
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CoveyDevice');
