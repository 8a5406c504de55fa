import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { openCasting, openLibraryChapter, openPerformance } from '../../hooks/navigation';
import type { HomeReading } from '../../hooks/useHomeData';
import { useLayout } from '../../hooks/useLayout';
import { useServiceSnapshot } from '../../hooks/useServiceSnapshot';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { setStartedReading } from '../../providers/startedReading';
import { computeReadAloudMinutes } from '../../rules/readingTime';
import type { CastSetup } from '../../types/reading';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { PictureCard } from '../ui/PictureCard';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';

export function ReadingHero({ reading }: { reading: HomeReading }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { isTablet, isShort, isLargeText, textScale } = useLayout();
  const services = useServices();
  const { family } = useActiveFamily();
  const { bookId, bookTitle, chapter, session, text, castSetup, scene } = reading;
  const isInstalling = useServiceSnapshot('books', ({ library }) =>
    library.listBooks().some((book) => book.bookId === bookId && book.progress !== null),
  );
  const phonePictureHeight = isShort ? 150 / Math.max(1, textScale) : 210;
  const reference = t('common:chapterRef', { book: bookTitle, chapter });

  async function startReading(setup: CastSetup): Promise<void> {
    const started = await services.reading.startReading({ familyId: family.id, bookId, chapter, ...setup });
    setStartedReading(started);
    openPerformance(started.session.id);
  }

  function getAction(): ButtonProps {
    if (!text) {
      const label = isInstalling ? t('hero.start') : t('hero.getBook', { book: bookTitle });
      return {
        label,
        icon: 'cloud-download-outline',
        isBusy: isInstalling,
        onPress: () => openLibraryChapter(reading),
      };
    }
    if (session) return { label: t('hero.continue'), icon: 'play', onPress: () => openPerformance(session.id) };
    if (castSetup) return { label: t('hero.start'), icon: 'play', onPress: () => startReading(castSetup) };
    return { label: t('hero.chooseParts'), icon: 'people', onPress: () => openCasting(reading) };
  }

  function getSubtitle(): string {
    if (!text) return t(isInstalling ? 'hero.installing' : 'hero.notInstalled', { book: bookTitle });
    const count = computeReadAloudMinutes(text.lines.slice(session?.currentLine));
    return t(session ? 'hero.remaining' : 'hero.duration', { reference, count });
  }

  return (
    <PictureCard
      bookId={bookId}
      scene={scene}
      minPictureHeight={isTablet ? 280 : phonePictureHeight}
      badge={<Pill tone="night" label={t(session ? 'hero.paused' : 'hero.upNext')} />}
      style={!isShort && styles.hero}
    >
      <View style={[styles.caption, isTablet && styles.tabletCaption]}>
        <View style={[styles.text, isLargeText && styles.fullWidth]}>
          <AppText variant={isTablet ? 'display' : 'title'} color={colors.nightText} role="heading" aria-level={2}>
            {text?.title ?? reference}
          </AppText>
          <AppText variant={isTablet ? 'body' : 'caption'} color={colors.nightText}>
            {getSubtitle()}
          </AppText>
        </View>
        <Button size={isTablet ? 'large' : 'regular'} style={styles.action} {...getAction()} />
      </View>
      {session && text && (
        <ProgressBar
          progress={session.currentLine / text.lines.length}
          label={t('hero.progress')}
          color={colors.gold}
          trackColor={colors.lapis}
        />
      )}
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  tabletCaption: { gap: spacing.lg, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  // The text takes the spare width of a shared row; the button fills a row that it has to itself.
  text: { flexGrow: 1000, flexShrink: 1, flexBasis: 150 },
  action: { flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
});
