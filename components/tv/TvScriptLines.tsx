import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, lightenForNight } from '../../constants/theme';
import { useLiveReading } from '../../providers/liveReadingStore';
import { useTextScale } from '../../providers/textScaleStore';
import { concealSensitiveLine } from '../../rules/stage/stageScript';
import { computeTvScriptLayout, TV_SIZES, type TvScriptText } from '../../rules/stage/tvLayout';
import type { StageLine } from '../../types/stage';
import { formatNames, formatReaders, formatSpeaker, getLineColor } from '../stage/lineLabels';
import { CurrentLineText, ScriptureText } from '../stage/ScriptureText';
import { SpeakerAvatar } from '../stage/SpeakerAvatar';
import { useTvMetrics } from './TvSurface';
import { TvText } from './TvText';

/** "NARRATOR · Mom", in the reader's color. */
function SpeakerLabel({
  line,
  ...textProps
}: {
  line: StageLine;
  fontSize: number;
  numberOfLines?: number;
}): ReactElement {
  const { t } = useTranslation('stage');
  const role = formatNames(t, line.roleNames).toUpperCase();
  const color = lightenForNight(getLineColor(line));
  return (
    <TvText {...textProps} color={color} style={styles.shrink}>
      <TvText variant="strong" fontSize={textProps.fontSize} color={color}>
        {role && `${role} · `}
      </TvText>
      {formatReaders(t, line)}
    </TvText>
  );
}

function PreviousLine({ line, text }: { line: StageLine; text: string }): ReactElement {
  const { t } = useTranslation('stage');
  const { scale } = useTvMetrics();
  return (
    <View aria-hidden style={{ gap: 6 * scale }}>
      <View style={[styles.row, { gap: TV_SIZES.gap * scale }]}>
        <SpeakerAvatar readers={line.readers} size={TV_SIZES.smallAvatar * scale} />
        {line.kind === 'summary' ? (
          <TvText variant="strong" fontSize={26} color={colors.gold} numberOfLines={1} style={styles.shrink}>
            {t('summaryLine')}
          </TvText>
        ) : (
          <SpeakerLabel line={line} fontSize={26} numberOfLines={1} />
        )}
      </View>
      <ScriptureText
        text={text}
        fontFamily={fonts.scripture}
        fontSize={TV_SIZES.previousLine}
        fixedScale={scale}
        color={colors.nightSecondaryText}
      />
    </View>
  );
}

export interface RevealProps {
  /** True once a grown-up has revealed the current sensitive passage. */
  isRevealed?: boolean;
  /** Shown under the notice for a concealed line. The external display has no controls. */
  revealControl?: ReactNode;
}

/** The rows of the script pane. `computeTvScriptLayout` measures these same rows, so the two must change together. */
export function TvScriptLines({
  position,
  isRevealed,
  revealControl,
}: RevealProps & { position: number }): ReactElement {
  const { t } = useTranslation('stage');
  const metrics = useTvMetrics();
  const { chapter, lines, scenes } = useLiveReading((state) => state.script);
  const line = isRevealed ? lines[position] : concealSensitiveLine(lines[position]);
  const previousLine = lines[position - 1] && concealSensitiveLine(lines[position - 1]);
  const nextLine = lines[position + 1] && concealSensitiveLine(lines[position + 1]);

  const text: TvScriptText = {
    sceneTitle: scenes[line.sceneIndex]?.title ?? chapter.title,
    reference: t('reference', { book: chapter.bookTitle, verse: line.verse }),
    previousLine: previousLine?.text ?? '',
    cue: line.cue ? t('cue', { text: line.cue }) : '',
    speaker: `${formatNames(t, line.roleNames).toUpperCase()} · ${formatReaders(t, line)}`,
    note: line.kind === 'summary' ? t('summaryLine') : (line.direction ?? ''),
    line: line.text,
    pronunciations: line.pronunciations,
    upNext: `${t('upNext')} · ${formatSpeaker(t, nextLine)}`,
  };
  const { labelSizes, ...layout } = computeTvScriptLayout(text, metrics, useTextScale());

  const { scale } = metrics;
  const gap = TV_SIZES.gap * scale;
  const headerStyle = { letterSpacing: TV_SIZES.letterSpacing * scale };
  const paneStyle = {
    gap,
    paddingVertical: metrics.paddingVertical,
    paddingLeft: metrics.paddingHorizontal,
    paddingRight: TV_SIZES.paneGap * scale,
  };

  return (
    <View style={[styles.grow, paneStyle]}>
      <View style={[styles.header, { gap }]}>
        <TvText
          variant="overline"
          role="heading"
          fontSize={labelSizes.detail}
          color={colors.gold}
          style={[styles.fill, headerStyle]}
        >
          {text.sceneTitle}
        </TvText>
        <TvText variant="overline" fontSize={labelSizes.detail} color={colors.gold} style={headerStyle}>
          {text.reference}
        </TvText>
      </View>

      <View style={styles.lines}>
        {layout.previousLineHeight > 0 && text.previousLine !== '' && (
          <View style={[styles.previousLine, { height: layout.previousLineHeight }]}>
            <PreviousLine line={previousLine} text={layout.previousLine} />
          </View>
        )}
        <View style={{ gap }}>
          {text.cue !== '' && (
            <TvText fontSize={labelSizes.detail} color={colors.nightSecondaryText} style={styles.italic}>
              {text.cue}
            </TvText>
          )}
          <View style={[styles.row, { gap }]}>
            <SpeakerAvatar readers={line.readers} size={TV_SIZES.avatar * scale} />
            <View style={styles.fill}>
              <SpeakerLabel line={line} fontSize={labelSizes.speaker} />
              {text.note !== '' && (
                <TvText fontSize={labelSizes.detail} color={colors.gold} style={styles.italic}>
                  {text.note}
                </TvText>
              )}
            </View>
          </View>
          {line.text === '' ? (
            <>
              <TvText fontSize={52} color={colors.nightSecondaryText} style={styles.italic}>
                {t('concealed.message', { ns: 'tv' })}
              </TvText>
              {revealControl}
            </>
          ) : (
            <CurrentLineText
              text={line.text}
              fontFamily={line.kind === 'summary' ? fonts.scriptureItalic : fonts.scriptureStrong}
              fontSize={layout.lineFontSize}

              color={colors.nightText}
            />
          )}
          {line.pronunciations.length > 0 && (
            <View style={[styles.pronunciations, { columnGap: 2 * gap }]}>
              {line.pronunciations.map(({ word, say }) => (
                <TvText key={word} fontSize={labelSizes.detail} color={colors.nightSecondaryText}>
                  {word}{' '}
                  <TvText variant="strong" fontSize={labelSizes.detail} color={colors.gold}>
                    {say}
                  </TvText>
                </TvText>
              ))}
            </View>
          )}
        </View>
      </View>

      <View testID="up-next" style={[styles.row, { gap }]}>
        <SpeakerAvatar readers={nextLine?.readers} size={TV_SIZES.smallAvatar * scale} />
        <TvText fontSize={labelSizes.detail} style={styles.fill}>
          {text.upNext}
        </TvText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  lines: { flexGrow: 1, justifyContent: 'center' },
  header: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center' },
  previousLine: { justifyContent: 'center' },
  italic: { fontFamily: fonts.scriptureItalic },
  pronunciations: { flexDirection: 'row', flexWrap: 'wrap' },
});
