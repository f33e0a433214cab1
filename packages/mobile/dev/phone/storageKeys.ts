// The preview's keys in localStorage.

export const TOKENS_KEY = 'preview:tokens';
export const IS_OFFLINE_KEY = 'preview:isOffline';
export const LOCATION_PERMISSION_KEY = 'preview:locationPermission';
