// Lets a control choose a background that stands out from what lies under it.
import { createContext, useContext } from 'react';

/** True directly on a page, false on a card or a sheet. */
export const IsOnPageContext = createContext(false);

export function useFillColorName(): 'card' | 'fill' {
  return useContext(IsOnPageContext) ? 'card' : 'fill';
}
