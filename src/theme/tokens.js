export const LIGHT_COLORS = {
  primary: '#FFB048',
  onPrimary: '#23253A',
  accent: '#FB8E00',
  primaryContainer: '#FFEBCB',
  header: '#FFB048',
  onHeader: '#23253A',
  link: '#8F4B00',
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceVariant: '#F1ECE3',
  selectedSegment: '#FFFFFF',
  divider: '#E6E0D5',
  outline: '#8B8794',
  text: '#23253A',
  textSecondary: '#5E6076',
  profit: '#12703F',
  profitContainer: '#DFF3E6',
  loss: '#B92D22',
  lossContainer: '#FDE5E1',
  bar: '#23253A',
  barButton: '#43455A',
  onBar: '#FFFFFF',
  onBarSecondary: '#D5D6E0',
  onBarSuccess: '#6FD79B',
  onBarWarning: '#FFB3AA',
  revenue: '#D97400',
  chartColumn: '#FFB048',
  backdrop: 'rgba(20, 21, 30, 0.55)',
  tileTints: ['#FFE9C2', '#E1F0DC', '#FBE0DC', '#E4E5FA', '#D9EEF3', '#F3E1F1'],
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  accent: '#FFB048',
  primaryContainer: '#4A3413',
  header: '#2B2D42',
  onHeader: '#F4F1EA',
  link: '#FFC377',
  background: '#14151E',
  surface: '#20222F',
  surfaceVariant: '#2B2D3D',
  selectedSegment: '#50546E',
  divider: '#353849',
  outline: '#82859B',
  text: '#F4F1EA',
  textSecondary: '#A9ABBE',
  profit: '#6FD79B',
  profitContainer: '#173726',
  loss: '#FF9589',
  lossContainer: '#47201C',
  bar: '#33364B',
  barButton: '#505367',
  revenue: '#FFB048',
  chartColumn: '#A5733A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  tileTints: ['#4A3A1C', '#27402B', '#4A2B29', '#30325A', '#1F3F48', '#432B44'],
};

// One family per weight: Android does not combine a custom family with fontWeight.
export const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const TEXT_STYLES = {
  hero: {fontFamily: FONTS.extraBold, fontSize: 44, lineHeight: 52},
  display: {fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 42},
  headline: {fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34},
  subheadline: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28},
  title: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  label: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  input: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  bodyMedium: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20},
  captionStrong: {fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18},
  captionMedium: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
};

export const RADII = {card: 16, button: 14, field: 12, sheet: 24, pill: 999};

export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 1.6;
/** Bottom padding that lets a list's last row scroll clear of the add button and the snackbar. */
export const OVERLAY_CLEARANCE = 148;
export const ANIMATION_DURATION_MS = 160;
export const SNACKBAR_DURATION_MS = 6000;
