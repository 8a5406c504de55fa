import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { renderStackScreen } from '../../components/shell/renderStackScreen';
import { RetainedFamilyProvider } from '../../components/shell/RetainedFamilyProvider';
import { STACK_SCREEN_OPTIONS } from '../../components/shell/stackScreenOptions';

// Puts the tabs under a deep-linked screen, so that Back leads Home.
export const unstable_settings = { anchor: '(tabs)' };

/** Every route in this group can rely on an active family. */
export default function FamilyLayout(): ReactElement {
  return (
    <RetainedFamilyProvider>
      <Stack screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderStackScreen} />
    </RetainedFamilyProvider>
  );
}
