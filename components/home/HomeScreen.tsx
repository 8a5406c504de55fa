import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useHomeReading, type HomeReading } from '../../hooks/useHomeData';
import { useLayout } from '../../hooks/useLayout';
import type { QueryResult } from '../../hooks/useServiceQuery';
import { useLocalHour, useToday } from '../../hooks/useToday';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useLaunchStore } from '../../providers/launchStore';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { EmptyMessage, ErrorMessage } from '../ui/StatusMessage';
import { TitleBar } from '../ui/TitleBar';
import { CastPreview } from './CastPreview';
import { ExploreTiles } from './ExploreTiles';
import { ReadingHero } from './ReadingHero';
import { StreakCard } from './StreakCard';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function Greeting(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { family } = useActiveFamily();
  const today = useToday();
  const weekday = t('common:weekdays', { returnObjects: true })[parseISO(today).getDay()];
  const dayPeriod = getDayPeriod(useLocalHour());
  return (
    <TitleBar
      overline={t(`greeting.${dayPeriod}`, { weekday })}
      title={family.name}
      trailing={
        <IconButton
          icon="settings-outline"
          label={t('common:screens.settings')}
          onPress={() => router.push('/settings')}
        />
      }
    />
  );
}

function HeroSlot({ query }: { query: QueryResult<HomeReading | null> }): ReactElement {
  const { t } = useTranslation('home');
  if (query.hasError) return <ErrorMessage onRetry={query.reload} />;
  if (query.data === undefined) return <Skeleton shape="card" height={260} radius={radii.lg} style={styles.grow} />;
  if (query.data) return <ReadingHero reading={query.data} />;
  return (
    <EmptyMessage
      icon="ribbon-outline"
      title={t('allRead.title')}
      message={t('allRead.message')}
      action={{ label: t('allRead.action'), onPress: () => router.navigate('/library') }}
    />
  );
}

function ReadingDetails({
  reading: { text, castSetup, session, memberIds },
}: {
  reading: HomeReading;
}): ReactElement | null {
  const { t } = useTranslation('home');
  if (!text) return null;
  if (session) return <CastPreview text={text} cast={session.assignments} memberIds={memberIds} canChange={false} />;
  if (castSetup) return <CastPreview text={text} cast={castSetup.cast} memberIds={castSetup.memberIds} canChange />;
  return (
    <RowGroup>
      <Row icon="shield-half-outline" title={t('cast.sensitiveTitle')} subtitle={t('cast.sensitiveMessage')} />
    </RowGroup>
  );
}

export function HomeScreen(): ReactElement {
  const { isTwoPane, isWide } = useLayout();
  const query = useHomeReading();
  const halfStyle = isTwoPane && !isWide && styles.half;
  const details = query.data && <ReadingDetails reading={query.data} />;
  const isHomeReady = query.data !== undefined;
  useEffect(() => useLaunchStore.setState({ isHomeReady }), [isHomeReady]);

  // One tree for every size, so that a rotation does not reload the streak and the tiles.
  return (
    <Screen hasTabBar>
      <Greeting />
      <View style={[styles.grow, styles.column, isWide && styles.row]}>
        <View style={[styles.column, isWide ? styles.heroPane : styles.grow]}>
          <HeroSlot query={query} />
          {isWide && details}
        </View>
        <View style={[styles.column, isWide ? styles.sidePane : isTwoPane && styles.row]}>
          <View style={[styles.column, halfStyle]}>
            {!isWide && details}
            <StreakCard />
          </View>
          <View style={isWide ? styles.grow : halfStyle}>
            <ExploreTiles />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  column: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xl },
  heroPane: { flex: 56 },
  sidePane: { flex: 44 },
  half: { flex: 1 },
});
