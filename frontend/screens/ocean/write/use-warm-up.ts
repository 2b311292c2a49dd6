/** On a phone, every module has already run by the time that the Ocean is drawn. */
export function useWarmUp(): void {}
