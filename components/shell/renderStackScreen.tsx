import type { ReactElement } from 'react';
import { FocusScope } from '../ui/FocusScope';

/** The `screenLayout` of a stack. A route group is a navigator, whose own screens are the focus scopes. */
export function renderStackScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return route.name.startsWith('(') ? children : <FocusScope>{children}</FocusScope>;
}
