/** Apart from the fonts, so that build scripts can read them. */
export const TEXT_SIZES = {
  headline: { fontSize: 32, lineHeight: 38 },
  heading: { fontSize: 24, lineHeight: 30 },
  title: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
