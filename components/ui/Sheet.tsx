import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

interface SheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pass `false` while `onClose` may decline to close, as when it asks about unsaved changes. */
  canSwipeToClose?: boolean;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: durations.arrival };

// The library's default background and handle are announced as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/** A bottom sheet as tall as its content, which scrolls. Render a dialog that opens over it among its children. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  canSwipeToClose = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The backdrop ignores taps until the sheet has risen, or a double tap would open and close it.
  const [hasOpened, setHasOpened] = useState(false);
  // Not `topInset`: when the keyboard or a rotation shrinks its container, the library ignores a move to position 0.
  const [availableHeight, setAvailableHeight] = useState<number>();
  const maxHeight = availableHeight && availableHeight - insets.top - spacing.xl;

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={styles.backdrop} onStartShouldSetResponder={() => hasOpened} onResponderRelease={onClose} />
      <View style={styles.column} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
        <BottomSheet
          // An attached sheet clips its container, which focusing a control would scroll while the sheet rises.
          detached
          enableOverDrag={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={canSwipeToClose}
          maxDynamicContentSize={maxHeight}
          onChange={() => setHasOpened(true)}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
            <View>
              <View style={styles.header}>
                <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
              {subtitle ? <AppText color={colors.secondaryText}>{subtitle}</AppText> : null}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.sheetWidth, alignSelf: 'center', pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.page,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
