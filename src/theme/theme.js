export const colors = {
  page: '#000000',
  panel: '#141416',
  input: '#1C1C1F',
  border: '#2A2A2E',
  borderStrong: '#46464D',
  backdrop: '#000000BF',
  text: '#FFFFFF',
  textSecondary: '#A0AAB5',
  placeholder: '#848E9B',
  accent: '#FFCC00',
  selection: '#FFCC00A6',
  textOnAccent: '#000000',
  gain: '#2ED573',
  loss: '#FF5C52',
  info: '#5AB0FF',
  warning: '#FFA733',
};

export const sportColors = {
  Baseball: '#FF6B5E',
  Basketball: '#FF9F43',
  Football: '#C99564',
  Hockey: '#5AB0FF',
  Soccer: '#2ED573',
  Other: '#B48CFF',
};

/** Returns the six-digit `hexColor` with an alpha channel. The default is the badge fill. */
export function addOpacity(hexColor, opacity = 0.14) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the gain, loss or neutral text colour for a signed decimal string or null. */
export function getProfitColor(value) {
  if (Number(value) === 0) {
    return colors.text;
  }
  return Number(value) > 0 ? colors.gain : colors.loss;
}

/** `stack` separates the blocks of a screen, `panel` pads a panel, and `gutter` pads the screen. */
export const spacing = { xxs: 2, xs: 4, sm: 8, stack: 10, md: 12, panel: 14, gutter: 16, xl: 24 };

export const radii = {
  thumbnail: 5,
  photo: 8,
  input: 12,
  button: 14,
  panel: 16,
  dialog: 20,
  sheet: 24,
  pill: 999,
};

export const sizes = { touchTarget: 44, input: 48, button: 52, cardAspectRatio: 5 / 7 };

// Each weight is its own family, because Android ignores fontWeight for bundled font files.
export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  hero: {
    fontFamily: fonts.extraBold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
    ...tabularFigures,
  },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  value: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
    ...tabularFigures,
  },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  rowAmount: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.2,
    ...tabularFigures,
  },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  segment: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const surfaces = {
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  sheet: {
    backgroundColor: colors.panel,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
  },
  input: {
    backgroundColor: colors.input,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
  },
};
