import { createContext, use } from 'react';

/** A context with no default, and a hook that refuses to run outside its provider. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`There is no ${name} above this component.`);
    return value;
  }

  return [Context, useValue] as const;
}
