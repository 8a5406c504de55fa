import type { NativeStackNavigationOptions } from 'expo-router';
import { colors } from '../../constants/theme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
};
