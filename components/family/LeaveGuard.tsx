import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';

/** While `isEnabled`, asks before the screen is left. A screen that replaces itself has used its input. */
export function LeaveGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });
  if (!blockedAction) return null;
  return (
    <DiscardChangesDialog
      isOpen
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
