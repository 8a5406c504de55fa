import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, fonts } from '../../constants/theme';
import { useLiveReading } from '../../providers/liveReadingStore';
import { formatNames } from '../stage/lineLabels';
import { Avatar, AvatarStack } from '../ui/Avatar';
import { Entrance } from '../ui/motion';
import { useTvMetrics } from './TvSurface';
import { TvText } from './TvText';

const MAX_CAST_ROW_COUNT = 6;
/** Below this scale, as on a phone, text no longer shrinks with the stage and the cast does not fit. */
const MIN_CAST_SCALE = 0.45;

function CastList(): ReactElement {
  const { t } = useTranslation('stage');
  const { scale } = useTvMetrics();
  const cast = useLiveReading(({ script }) => script.cast);
  const rowStyle = [styles.row, { gap: 14 * scale }];

  if (cast.length > MAX_CAST_ROW_COUNT) {
    const readers = cast.slice(0, MAX_CAST_ROW_COUNT).map(({ reader }) => reader);
    return (
      <View style={[rowStyle, styles.wrap]}>
        <AvatarStack members={readers} maxCount={MAX_CAST_ROW_COUNT} size={52 * scale} isOnNight />
        <TvText variant="strong" fontSize={26}>
          {t('cast.size', { count: cast.length })}
        </TvText>
      </View>
    );
  }
  return (
    <View style={{ gap: 6 * scale }}>
      {cast.map(({ reader, roleNames }) => (
        <View key={reader.id} style={rowStyle}>
          <Avatar member={reader} size={40 * scale} />
          <TvText variant="strong" fontSize={25} style={styles.fill}>
            {reader.name}{' '}
            <TvText fontSize={25} color={colors.gold}>
              {roleNames.length > 0 ? t('cast.roles', { roles: formatNames(t, roleNames) }) : t('cast.noRole')}
            </TvText>
          </TvText>
        </View>
      ))}
    </View>
  );
}

/** The chapter's title, where the story stands, and the cast. It lies under the picture, so it costs no tap. */
export function TitleCard({ style }: { style: ViewStyle }): ReactElement {
  const { scale } = useTvMetrics();
  const { title, intro } = useLiveReading(({ script }) => script.chapter);
  const cardStyle = { borderTopWidth: 3 * scale };
  return (
    <Entrance testID="title-card" style={[styles.card, cardStyle, style]}>
      <TvText variant="title" fontSize={44}>
        {title}
      </TvText>
      <TvText fontSize={26} color={colors.goldTint} style={styles.intro}>
        {intro}
      </TvText>
      {scale >= MIN_CAST_SCALE && <CastList />}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, overflow: 'hidden', borderColor: colors.gold, backgroundColor: colors.lapis },
  intro: { fontFamily: fonts.scriptureItalic },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
