import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../providers/ServicesContext';

/** While the screen is focused and `onBack` is set, Android's back button calls it instead of navigating. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const { backButton } = useServices().adapters;
  useFocusEffect(useCallback(() => onBack && backButton.subscribe(onBack), [backButton, onBack]));
}
