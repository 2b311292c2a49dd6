/** Tells the sheet when the keyboard opens, so that the sheet stays above it. */
export { BottomSheetTextInput as LetterInput } from '@gorhom/bottom-sheet';
