// Cuts the app's requests and sockets while the fake connectivity is offline.
// The dev clock and the base map use `fetch` and keep working.

import type { Connectivity } from '../../src/platform';
import { API_PATH } from '../devApi';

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

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (!new URL(this.url).pathname.startsWith(API_PATH)) {
        return;
      }
      const closeIfOffline = () => {
        if (!connectivity.isOnline()) {
          this.close();
        }
      };
      const unsubscribe = connectivity.onOnlineChange(closeIfOffline);
      this.addEventListener('close', unsubscribe);
      closeIfOffline();
    }
  };
}
