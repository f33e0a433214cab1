// Cuts the app's requests while the fake connectivity is offline.
// The dev clock and the base map use `fetch` and keep working.

import type { Connectivity } from '../../src/platform';

export function installNetworkGate(connectivity: Connectivity): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (connectivity.isOnline()) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
}
