import type { ReactElement } from 'react';
import { LINE_HEIGHT_RATIO } from '../../rules/stage/textFit';
import { AppText, type AppTextProps } from '../ui/AppText';

/** Captures the initial and the rest, so that `split` yields text, initial, rest, text, and so on. */
const DIVINE_NAME_PATTERN = /\b(L(?=ORD\b)|G(?=OD\b))([A-Z]+)/;
const SMALL_CAPS_RATIO = 0.8;

interface ScriptureTextProps extends Omit<AppTextProps, 'children' | 'style'> {
  text: string;
  fontFamily: string;
  fontSize: number;
}

/** Lora has no small-caps feature, so LORD and GOD are set in smaller capitals. The characters are unchanged. */
export function ScriptureText({ text, fontFamily, fontSize, testID, ...textProps }: ScriptureTextProps): ReactElement {
  const style = { fontFamily, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
  return (
    <AppText {...textProps} testID={testID} textBreakStrategy="simple" style={style}>
      {text.split(DIVINE_NAME_PATTERN).map((segment, index) =>
        index % 3 === 2 ? (
          <AppText key={index} {...textProps} style={{ ...style, fontSize: fontSize * SMALL_CAPS_RATIO }}>
            {segment}
          </AppText>
        ) : (
          segment
        ),
      )}
    </AppText>
  );
}

export function CurrentLineText(props: ScriptureTextProps): ReactElement {
  return <ScriptureText {...props} testID="current-line" fixedScale={1} />;
}
