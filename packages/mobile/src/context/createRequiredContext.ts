// A context without a default value, and the hook that reads it.
import { createContext, useContext } from 'react';

export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
  }
  return [Context, useRequiredContext] as const;
}
