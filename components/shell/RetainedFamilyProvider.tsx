import { use, useState, type PropsWithChildren, type ReactElement } from 'react';
import { FamilyContext } from '../../providers/FamilyContext';

/** Screens that are closing after the last family was erased still render with it. Unmounting releases its names. */
export function RetainedFamilyProvider({ children }: PropsWithChildren): ReactElement {
  const activeFamily = use(FamilyContext);
  const [retainedFamily, setRetainedFamily] = useState(activeFamily);
  if (activeFamily && activeFamily !== retainedFamily) setRetainedFamily(activeFamily);
  return <FamilyContext value={retainedFamily}>{children}</FamilyContext>;
}
