const IP_ADDRESS = /^[\d.]+$|^\[/;

/** Browsers keep passkeys only for a secure page that has a domain name, `localhost` included. */
export function passkeysAvailable(): boolean {
  return 'PublicKeyCredential' in window && !IP_ADDRESS.test(window.location.hostname);
}
