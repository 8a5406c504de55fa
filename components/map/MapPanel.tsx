import { type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyAlpha, colors, radii, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { FocusScope } from '../ui/FocusScope';
import { IconButton } from '../ui/IconButton';
import { Entrance } from '../ui/motion';

interface MapPanelProps {
  /** The accessible name. */
  label: string;
  hasHeading: boolean;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** A card that floats over the map, which stays usable beside it. */
export function MapPanel({
  label,
  hasHeading,
  onClose,
  style,
  children,
}: PropsWithChildren<MapPanelProps>): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(label);

  return (
    <Entrance style={[styles.shadow, style]}>
      <FocusScope key={label} role="region" aria-label={label} style={styles.panel}>
        <IconButton icon="close" label={t('close')} onPress={onClose} style={styles.closeButton} />
        {hasHeading && (
          <AppText variant="title" role="heading" aria-level={2} style={styles.heading}>
            {label}
          </AppText>
        )}
        {children}
      </FocusScope>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  shadow: { flexShrink: 1, borderRadius: radii.lg, boxShadow: `0 4px 16px ${applyAlpha(colors.night, 0.25)}` },
  panel: {
    flexShrink: 1,
    borderRadius: radii.lg,
    // A place's picture is a piece of the map, and would merge with the map without this border.
    borderWidth: 3,
    borderColor: colors.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm, zIndex: 1 },
  heading: { padding: spacing.lg, paddingRight: sizes.touchTarget + spacing.lg },
});
