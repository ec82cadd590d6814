import { createContext, use, type Context } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(contextName: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [context, useRequiredValue];
}
