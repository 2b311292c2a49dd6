import { FONTS } from './fonts';

/** Each weight is a family of its own, so no style sets `fontWeight`. */
export const TYPE = {
  headline: { fontFamily: FONTS.black, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: FONTS.black, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPE;
