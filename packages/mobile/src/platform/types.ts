// Types shared by the platform interfaces.

/** Removes a listener or cancels a timer. Safe to call more than once. */
export type Unsubscribe = () => void;

/** After `denied`, only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LatLng {
  lat: number;
  lng: number;
}
