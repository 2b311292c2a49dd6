import { FONTS } from './fonts';
import { TEXT_SIZES } from './text-sizes';

/** Each weight is a family of its own, so no style sets `fontWeight`. */
export const TYPE = {
  headline: { fontFamily: FONTS.black, ...TEXT_SIZES.headline },
  heading: { fontFamily: FONTS.black, ...TEXT_SIZES.heading },
  title: { fontFamily: FONTS.bold, ...TEXT_SIZES.title },
  body: { fontFamily: FONTS.regular, ...TEXT_SIZES.body },
  small: { fontFamily: FONTS.regular, ...TEXT_SIZES.small },
  caption: { fontFamily: FONTS.regular, ...TEXT_SIZES.caption },
} as const;

export type TextVariant = keyof typeof TYPE;
