import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLiveActions, useLiveReading } from '../../providers/liveReadingStore';
import { FindPicture } from '../curtain/FindPicture';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/motion';

const TOAST_TIMEOUT_MS = 6000;
const MAX_OTHER_NAME_COUNT = 2;

interface UnlockToastProps {
  /** Sizes the toast for the TV. */
  fixedScale?: number;
  /** Leaves out the picture and does not enlarge the text, for a space that is narrow or short. */
  isCompact?: boolean;
}

/** One toast for every recent find. Mount it over the picture, never the script. */
export function UnlockToast({ fixedScale, isCompact }: UnlockToastProps): ReactElement | null {
  const { t } = useTranslation('stage');
  const finds = useLiveReading((state) => state.toastFinds);
  const { dismissToast } = useLiveActions();
  useEffect(() => {
    if (finds.length === 0) return;
    const timeoutId = setTimeout(dismissToast, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [dismissToast, finds]);
  if (finds.length === 0) return null;

  const scale = fixedScale ?? 1;
  const maxTextScale = isCompact ? 1 : 1.15;
  const [find, ...otherFinds] = finds;
  const names = otherFinds
    .slice(0, MAX_OTHER_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const unnamedCount = otherFinds.length - MAX_OTHER_NAME_COUNT;
  const toastStyle = {
    gap: spacing.sm * scale,
    padding: 6 * scale,
    paddingRight: (isCompact ? 6 : spacing.lg) * scale,
    borderRadius: (isCompact ? radii.sm : 28) * scale,
    borderWidth: 1.5 * scale,
  };
  return (
    <Entrance key={find.itemId} effect="zoom" role="alert" testID="unlock-toast" style={[styles.toast, toastStyle]}>
      {!isCompact && (
        <FindPicture
          find={find}
          iconSize={22 * scale}
          style={[styles.picture, { width: 40 * scale, height: 40 * scale }]}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label" fixedScale={fixedScale} maxScale={maxTextScale}>
          {t(`toast.${find.itemType}`, { name: find.name })}
        </AppText>
        {otherFinds.length > 0 && (
          <AppText variant="caption" fixedScale={fixedScale} maxScale={maxTextScale}>
            {unnamedCount > 0 ? t('toast.manyOthers', { names, count: unnamedCount }) : t('toast.others', { names })}
          </AppText>
        )}
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    borderColor: colors.gold,
    backgroundColor: colors.scriptPage,
    boxShadow: `0 6px 18px -6px ${colors.scrim}`,
  },
  picture: { borderRadius: radii.full },
  text: { flexShrink: 1 },
});
