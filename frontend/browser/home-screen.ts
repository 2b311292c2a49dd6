export type HomeScreenSteps = 'safari' | 'other';

/** The phone app is on the home screen already. */
export const homeScreenSteps = (): HomeScreenSteps | null => null;
