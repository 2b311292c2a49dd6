/** The browser's own prompt. Safari on an iPhone has no `Notification` outside the home screen. */
export async function askPermission(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}
