import type { ReactElement } from 'react';
import { FamilySetupScreen } from '../components/family/FamilySetupScreen';

export default function SetupRoute(): ReactElement {
  return <FamilySetupScreen />;
}
