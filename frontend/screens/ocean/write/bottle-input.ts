/** Tells the sheet when the keyboard opens, so that the sheet stays above it. */
export { BottomSheetTextInput as BottleInput } from '@gorhom/bottom-sheet';
