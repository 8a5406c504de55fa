import { BackHandler } from 'react-native';
import type { BackButtonAdapter } from '../../types/adapters';

export const deviceBackButton: BackButtonAdapter = {
  subscribe(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },
};
