import { APP_PATHS } from '@bottle/protocol/wire';
import type { Context } from '../context/context';
import type { Settings } from '../platform/settings';

/** The site that passkeys belong to, and the origins that may use them. */
export function relyingParty({ publicUrl, settings }: Context): { id: string; origins: string[] } {
  // Android names its app by the hash of the signing certificate. iOS gives the site's own origin.
  const androidOrigins = settings.androidCertificates.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return { id: new URL(publicUrl()).hostname, origins: [publicUrl(), ...androidOrigins] };
}

/** `/.well-known/apple-app-site-association` */
export function appleAssociation({ appleTeamId, appId }: Settings): object {
  const apps = appleTeamId ? [`${appleTeamId}.${appId}`] : [];
  // Only the app's own addresses: the back office and the mails' pages stay in the browser.
  const components = APP_PATHS.map((path) => ({ '/': path }));
  return {
    webcredentials: { apps },
    applinks: { details: apps.length > 0 ? [{ appIDs: apps, components }] : [] },
  };
}

/** `/.well-known/assetlinks.json` */
export function androidAssociation({ androidCertificates, appId }: Settings): object[] {
  if (androidCertificates.length === 0) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: appId,
        sha256_cert_fingerprints: androidCertificates,
      },
    },
  ];
}
