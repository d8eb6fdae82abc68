import { createContext, useContext } from 'react';

/** A context with no default value, and a hook that throws when no provider is above it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [Context, useValue] as const;
}
