import { mixColors } from './colorMixing';

export const colors = {
  ink: '#1E2A4A',
  secondaryText: '#5B6178',
  page: '#FAF6EE',
  card: '#FFFFFF',
  scriptPage: '#FFFCF4',
  hairline: '#E9E1D2',
  /** Skeletons, progress tracks and pressed rows. */
  track: '#F0E9DB',
  /** Borders of inputs: at least 3:1 on the page. */
  outline: '#8E8776',
  accent: '#A8233B',
  ember: '#C8501E',
  accentTint: '#FBEAE4',
  onAccent: '#FFFFFF',
  lapis: '#22336B',
  gold: '#E3B959',
  goldTint: '#F6E9C6',
  goldText: '#735500',
  success: '#1E7040',
  successTint: '#E4F1E7',
  danger: '#B3261E',
  night: '#141B36',
  nightText: '#FFF8E6',
  nightSecondaryText: '#A9B0CC',
  scrim: 'rgba(20, 27, 54, 0.55)',
} as const;

/** The illuminated frame and the velvet curtain. */
export const illuminationColors = {
  darkGold: '#A87B22',
  leaf: '#62AE7B',
  vermilion: '#E8604A',
  velvet: '#8C1830',
  velvetHighlight: '#B42841',
  velvetShadow: '#4E0A1C',
} as const;

export const gradients = {
  accent: [colors.accent, colors.ember],
  night: [colors.night, colors.lapis],
  /** Fades the bottom of a picture into its caption. */
  pictureShade: [
    applyAlpha(colors.night, 0),
    applyAlpha(colors.night, 0.2),
    applyAlpha(colors.night, 0.7),
    colors.night,
  ],
} as const;

export const memberColors = {
  pomegranate: '#B3261E',
  terracotta: '#AE4A12',
  ochre: '#866400',
  olive: '#5A6B14',
  cedar: '#1E7040',
  teal: '#1F6F78',
  river: '#0B69A8',
  lapis: '#2F45A4',
  violet: '#6B3FB0',
  fig: '#A32E6E',
  date: '#6E4630',
  slate: '#4A5568',
} as const;

export type MemberColorId = keyof typeof memberColors;

export const MEMBER_COLOR_IDS = Object.keys(memberColors) as MemberColorId[];

/** Resolves `Member.color`. An unknown id, as in a family imported from a later release, is slate. */
export function getMemberColor(colorId: string): string {
  return memberColors[MEMBER_COLOR_IDS.find((id) => id === colorId) ?? 'slate'];
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const radii = { sm: 12, md: 14, lg: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  minFontSize: 12,
  twoPaneMinWidth: 700,
  narrowContentWidth: 640,
  wideContentWidth: 1240,
  sheetWidth: 560,
  dialogWidth: 440,
} as const;

/** Milliseconds. */
export const durations = { feedback: 180, arrival: 240 } as const;

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  title: 'SpaceGrotesk_700Bold',
  body: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  scripture: 'Lora_400Regular',
  scriptureItalic: 'Lora_400Regular_Italic',
  scriptureStrong: 'Lora_600SemiBold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.title, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.title, fontSize: 23, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.title, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  overline: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16, letterSpacing: 0.9, textTransform: 'uppercase' },
  scripture: { fontFamily: fonts.scripture, fontSize: 18, lineHeight: 27 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Returns the `#RRGGBB` value `color` with an alpha channel; `opacity` is in [0, 1]. */
export function applyAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Mixes the `#RRGGBB` value `color` with 60% white, which keeps a member's color legible on `colors.night`. */
export function lightenForNight(color: string): string {
  return mixColors(color, '#FFFFFF', 0.6);
}
