/** The design tokens. LOOK.md says how they are used. */

export const colors = {
  ground: '#0B0F18',
  card: '#151924',
  raised: '#1E2535',
  well: '#10131C',

  text: '#EAEAF0',
  quiet: '#9A9AA3',
  white: '#FFFFFF',
  black: '#000000',

  accent: '#FF634A',
  onAccent: '#0B0F18',
  accentFill: 'rgba(255, 99, 74, 0.1)',
  accentLine: 'rgba(255, 99, 74, 0.25)',

  founder: '#FBBF24',
  founderFill: 'rgba(251, 191, 36, 0.08)',
  founderLine: 'rgba(251, 191, 36, 0.25)',
  caution: '#FB923C',
  cautionFill: 'rgba(251, 146, 60, 0.08)',
  cautionLine: 'rgba(251, 146, 60, 0.25)',
  danger: '#F87171',
  dangerFill: 'rgba(248, 113, 113, 0.1)',
  dangerLine: 'rgba(248, 113, 113, 0.25)',
  good: '#4CAF50',
  goodFill: 'rgba(76, 175, 80, 0.1)',
  goodLine: 'rgba(76, 175, 80, 0.25)',

  hairline: 'rgba(255, 255, 255, 0.06)',
  line: 'rgba(255, 255, 255, 0.12)',
  /** Lifts a control off whatever surface it sits on. */
  wash: 'rgba(255, 255, 255, 0.045)',
  /** Unplayed waveform bars, idle pager dots, the sheet's handle. Never text. */
  faint: 'rgba(255, 255, 255, 0.24)',
  /** Behind a sheet, and under controls that lie on a picture. */
  scrim: 'rgba(11, 15, 24, 0.78)',
};

const tone = (ink, fill, line) => ({ ink, fill, line });

/** What the `tone` prop of a common component may be. */
export const tones = {
  text: tone(colors.text, colors.wash, colors.line),
  quiet: tone(colors.quiet, colors.wash, colors.hairline),
  info: tone(colors.quiet, colors.wash, colors.line),
  accent: tone(colors.accent, colors.accentFill, colors.accentLine),
  founder: tone(colors.founder, colors.founderFill, colors.founderLine),
  caution: tone(colors.caution, colors.cautionFill, colors.cautionLine),
  danger: tone(colors.danger, colors.dangerFill, colors.dangerLine),
  good: tone(colors.good, colors.goodFill, colors.goodLine),
  onAccent: tone(colors.onAccent, colors.accent, colors.accent),
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 };

export const sizes = { target: 44, input: 52, button: 54, column: 600 };

/** Full width on a phone, centred on a tablet. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const fontSizes = { xs: 11, sm: 13, md: 15, lg: 17, xl: 20, xxl: 26, display: 34, hero: 42 };

/** The most that text follows the system's font size where it shares its line with controls. */
export const TIGHT_GROWTH = 1.4;

/** Each weight is a family of its own, so never set `fontWeight` or `fontStyle` beside one. */
export const fonts = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  serif: 'PlayfairDisplay_500Medium',
  serifItalic: 'PlayfairDisplay_500Medium_Italic',
};

export const motion = { quick: 200, slide: 280 };

const deep = (...stops) => ({ stops, ink: colors.white });
const pale = (...stops) => ({ stops, ink: colors.ground });

/** The backgrounds of text posts, by the names in `TEXT_COLORS`. */
export const textColors = {
  ember: deep('#B5341F', '#7E1F14'),
  plum: deep('#7A2E6E', '#4A1B4F'),
  iris: deep('#5546C4', '#2F2A80'),
  sea: deep('#1764A6', '#103C6E'),
  lagoon: deep('#0E7470', '#0A4649'),
  moss: deep('#3F7032', '#23451F'),
  slate: deep('#3C4458', '#222838'),
  peach: pale('#FFC2A1', '#FF9B7D'),
  honey: pale('#FFDD85', '#F5B83D'),
  mint: pale('#BDF0D5', '#84D6B2'),
  sky: pale('#C4E3FF', '#93C2F5'),
  paper: pale('#FAF4E8', '#E8DCC6'),
};
