import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../ui/IconButton';
import { ModalLayer } from '../ui/ModalLayer';
import { Showcase } from './Showcase';
import type { TreasureSelectionProps } from './TreasureCarousel';

/** The showcase at full screen, for a phone. Mount it to open it. */
export function ShowcaseModal({
  onClose,
  ...selection
}: TreasureSelectionProps & { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation(['treasures', 'common']);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useLayout();
  // A modal would cover whichever tab is focused.
  if (!useIsFocused()) return null;
  return (
    <ModalLayer label={t('room')} onClose={onClose}>
      <StatusBar style="light" />
      <Showcase
        {...selection}
        isHorizontal={width > height}
        onNavigate={onClose}
        style={[styles.fill, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      />
      <IconButton
        icon="close"
        label={t('common:close')}
        onPress={onClose}
        style={[styles.closeButton, { top: top + spacing.md, left: left + spacing.md }]}
      />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, closeButton: { position: 'absolute' } });
