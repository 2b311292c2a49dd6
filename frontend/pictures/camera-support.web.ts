/** Some browsers inside other apps have no camera API, and no browser has one on plain http. */
export const canUseCamera = (): boolean => Boolean(navigator.mediaDevices?.getUserMedia);
