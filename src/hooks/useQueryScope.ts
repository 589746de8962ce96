import { createContext, use } from 'react';

/** A part of the screen tree with its own copy of each local query. */
export interface QueryScope {
  name: string;
  /** While this returns false, a write only marks the scope's queries as invalid. */
  isActive: () => boolean;
}

export const QueryScopeContext = createContext<QueryScope>({ name: 'root', isActive: () => true });

export function useQueryScope(): QueryScope {
  return use(QueryScopeContext);
}
