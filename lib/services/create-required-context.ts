import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that reads it. The hook throws outside a provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [context, useRequiredContext];
}
