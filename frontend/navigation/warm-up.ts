/** On a phone every module has run before the first screen is drawn. */
export async function warmUp(_screens: object): Promise<void> {}
