import { createContext, use } from 'react';
import type { Family, Member } from '../types/records';
import type { Services } from '../types/services';

export interface ActiveFamily {
  family: Family;
  members: Member[];
}

export const FamilyContext = createContext<ActiveFamily | null>(null);

export async function loadActiveFamily(services: Services): Promise<ActiveFamily | null> {
  const family = await services.families.getActiveFamily();
  return family && { family, members: await services.members.listMembers(family.id) };
}

/** The active family and its active members. Every route but `/setup` has one. */
export function useActiveFamily(): ActiveFamily {
  const activeFamily = use(FamilyContext);
  if (!activeFamily) throw new Error('useActiveFamily must be called in a route that is guarded by hasFamily');
  return activeFamily;
}
