/** On a phone, the system's permission is all that can stand in the way. */
export const canUseCamera = (): boolean => true;
