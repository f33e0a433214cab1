// Generates identifiers for idempotent requests.

/**
 * Returns a version 4 UUID. Hermes has no Web Crypto, so the value comes from
 * `Math.random` and must not serve as a secret.
 */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const nibble = Math.floor(Math.random() * 16);
    return (symbol === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
