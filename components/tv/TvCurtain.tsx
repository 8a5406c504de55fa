import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii } from '../../constants/theme';
import { useLiveReading } from '../../providers/liveReadingStore';
import type { CurtainSummary } from '../../types/reading';
import { CurtainHeadline } from '../curtain/CurtainHeadline';
import { FindPicture } from '../curtain/FindPicture';
import { formatReaderResult } from '../curtain/summaryLabels';
import { Avatar } from '../ui/Avatar';
import { Entrance } from '../ui/motion';
import { TvAchievements } from './TvAchievements';
import { useTvMetrics } from './TvSurface';
import { TvText } from './TvText';

const MAX_NAMED_READER_COUNT = 6;
const MAX_AVATAR_COUNT = 44;
const MAX_FIND_COUNT = 4;

function TvHeading({ title }: { title: string }): ReactElement {
  return (
    <TvText variant="overline" fontSize={26} color={colors.gold}>
      {title}
    </TvText>
  );
}

/** A class is shown as avatars alone, so that no child is singled out or left out. */
function TvReaders({ readers }: Pick<CurtainSummary, 'readers'>): ReactElement {
  const { t } = useTranslation('curtain');
  const { scale } = useTvMetrics();
  if (readers.length > MAX_NAMED_READER_COUNT) {
    return (
      <View style={[styles.wrap, { gap: 8 * scale }]}>
        {readers.slice(0, MAX_AVATAR_COUNT).map(({ participant }) => (
          <Avatar key={participant.id} member={participant} size={54 * scale} />
        ))}
        {readers.length > MAX_AVATAR_COUNT && (
          <TvText fontSize={28}>{t('moreReaders', { count: readers.length - MAX_AVATAR_COUNT })}</TvText>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.wrap, { rowGap: 16 * scale }]}>
      {readers.map((result) => (
        <View key={result.participant.id} style={[styles.reader, { gap: 16 * scale, paddingRight: 12 * scale }]}>
          <Avatar member={result.participant} size={72 * scale} />
          <View style={styles.fill}>
            <TvText variant="strong" fontSize={30} numberOfLines={2}>
              {result.participant.name}
            </TvText>
            <TvText fontSize={26} color={colors.nightSecondaryText}>
              {formatReaderResult(t, result)}
            </TvText>
          </View>
        </View>
      ))}
    </View>
  );
}

export function TvCurtain({
  summary: { readers, finds, streak, achievements },
}: {
  summary: CurtainSummary;
}): ReactElement {
  const { t } = useTranslation('curtain');
  const { scale, frameThickness, paddingHorizontal } = useTvMetrics();
  const talk = useLiveReading(({ script }) => script.chapter.talk);
  const sectionStyle = { gap: 12 * scale };
  const cardStyle = { gap: 32 * scale, padding: 44 * scale, borderRadius: 36 * scale, borderWidth: 3 * scale };
  const pictureStyle = { width: 104 * scale, height: 104 * scale, borderRadius: radii.lg * scale };

  return (
    <View
      testID="curtain"
      style={[styles.panes, { paddingHorizontal: frameThickness + paddingHorizontal, paddingTop: 64 * scale }]}
    >
      <View style={styles.fill}>
        <CurtainHeadline streak={streak} scale={2.7 * scale} />
        {achievements.length > 0 && <TvAchievements achievements={achievements} />}
      </View>
      <Entrance style={[styles.card, cardStyle]}>
        <View style={sectionStyle}>
          <TvHeading title={t('readers')} />
          <TvReaders readers={readers} />
        </View>
        {finds.length > 0 && (
          <View style={[styles.wrap, sectionStyle]}>
            {finds.slice(0, MAX_FIND_COUNT).map((find) => (
              <FindPicture key={find.itemId} find={find} iconSize={56 * scale} style={pictureStyle} />
            ))}
            <TvText variant="strong" fontSize={28} style={styles.fill}>
              {t('findCount', { count: finds.length })}
            </TvText>
          </View>
        )}
        <View style={sectionStyle}>
          <TvHeading title={t('talk')} />
          <TvText variant="scripture" fontSize={36}>
            {talk}
          </TvText>
        </View>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  card: { width: '57%', borderColor: colors.gold, backgroundColor: applyAlpha(colors.night, 0.94) },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  reader: { width: '50%', flexDirection: 'row', alignItems: 'center' },
});
