/** Only a browser has a page to set up. */
export function setUpPage(): void {}
