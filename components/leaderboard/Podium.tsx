import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, illuminationColors, radii, spacing } from '../../constants/theme';
import { sumBy } from '../../rules/collections';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { listEarlyReaders, listPodiumSteps, type PodiumStep } from '../../rules/leaderboard';
import type { LeaderboardPeriod, Standing } from '../../types/achievements';
import { AppText } from '../ui/AppText';
import { Avatar, AvatarStack } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Entrance } from '../ui/motion';
import { NightSky } from '../ui/NightSky';
import { navigateBack } from '../ui/TitleBar';

const TOP_STEP_HEIGHT = 92;
/** The same small drop for every step, whatever the gap in points. */
const STEP_DROP = 9;
const MAX_STEP_AVATAR_COUNT = 4;
const MAX_EMPTY_STAGE_AVATAR_COUNT = 6;
const GOLD_GRADIENT = [colors.goldTint, colors.gold] as const;
const VELVET_GRADIENT = [illuminationColors.velvetHighlight, illuminationColors.velvet] as const;

function Step({ step: { rank, points, members }, index }: { step: PodiumStep; index: number }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const formatMemberLabel = useMemberLabel();
  const isScreenFocused = useIsFocused();
  const isFirst = rank === 1;
  const textColor = isFirst ? colors.night : colors.nightText;
  const names = members.length > 2 ? [t('sharedStep', { count: members.length })] : members.map(formatMemberLabel);
  return (
    <Entrance isPaused={!isScreenFocused} delayMs={index * 60} style={styles.step}>
      {isFirst && <Icon name="star" size={20} color={colors.gold} />}
      <View style={styles.avatars}>
        {members.slice(0, MAX_STEP_AVATAR_COUNT).map((member) => (
          <Avatar key={member.id} member={member} size={members.length === 1 ? 52 : 36} style={styles.avatar} />
        ))}
      </View>
      {names.map((name, nameIndex) => (
        <AppText
          key={nameIndex}
          variant="label"
          color={colors.nightText}
          maxScale={1.2}
          align="center"
          style={styles.name}
        >
          {name}
        </AppText>
      ))}
      <LinearGradient
        colors={isFirst ? GOLD_GRADIENT : VELVET_GRADIENT}
        style={[styles.block, { minHeight: TOP_STEP_HEIGHT - index * STEP_DROP }]}
      >
        <AppText variant="title" color={textColor} fixedScale={1}>
          {rank}
        </AppText>
        <AppText variant="caption" color={textColor} align="center" fixedScale={1}>
          {t('shortPoints', { count: points })}
        </AppText>
      </LinearGradient>
    </Entrance>
  );
}

/** The first step stands in the middle, and the others alternate to its left and right. */
function Steps({ steps }: { steps: PodiumStep[] }): ReactElement {
  const elements = steps.map((step, index) => <Step key={index} step={step} index={index} />);
  return (
    <View aria-hidden style={styles.steps}>
      {elements.filter((_, index) => index % 2 === 1).reverse()}
      {elements.filter((_, index) => index % 2 === 0)}
    </View>
  );
}

export function Podium({ standings, period }: { standings: Standing[]; period: LeaderboardPeriod }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const totalPoints = sumBy(standings, ({ points }) => points);
  const earlyReaders = listEarlyReaders(standings);
  return (
    <View style={styles.stage}>
      <NightSky />
      <AppText
        variant="title"
        role="heading"
        aria-level={2}
        color={colors.nightText}
        align="center"
        style={styles.title}
      >
        {totalPoints > 0 ? t('together', { count: totalPoints }) : t(`emptyTitle.${period}`)}
      </AppText>
      {totalPoints > 0 ? (
        <Steps steps={listPodiumSteps(standings)} />
      ) : (
        <View style={styles.empty}>
          <AvatarStack
            members={standings.map(({ member }) => member)}
            size={48}
            maxCount={MAX_EMPTY_STAGE_AVATAR_COUNT}
            isOnNight
          />
          <AppText color={colors.nightText} align="center">
            {t('emptyMessage')}
          </AppText>
          <Button label={t('emptyAction')} onPress={navigateBack} />
        </View>
      )}
      <View style={styles.floor}>
        {earlyReaders.length > 0 && (
          <>
            <Icon name="heart" size={18} color={colors.gold} />
            <AppText variant="caption" color={colors.nightText} style={styles.applause}>
              {t('applause', { count: earlyReaders.length, name: earlyReaders[0].name })}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: radii.lg, backgroundColor: colors.night, overflow: 'hidden' },
  title: { padding: spacing.lg, paddingBottom: spacing.md },
  steps: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  step: { flex: 1, maxWidth: 148, alignItems: 'center', gap: spacing.xs },
  avatars: { flexDirection: 'row', flexWrap: 'wrap-reverse', justifyContent: 'center', alignSelf: 'stretch' },
  avatar: { borderWidth: 2, borderColor: colors.gold },
  name: { maxWidth: '100%' },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
  },
  empty: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xl },
  floor: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 3,
    borderTopColor: colors.gold,
    backgroundColor: illuminationColors.velvetShadow,
  },
  applause: { flexShrink: 1 },
});
