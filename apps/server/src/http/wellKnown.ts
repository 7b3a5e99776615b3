import { Hono } from 'hono';

/** The company's own builds of the phone app, which may use this server's passkeys. */
export interface PhoneApps {
  iosAppId?: string;
  androidPackage?: string;
  androidFingerprints: string[];
}

/** The origin that an Android app signed with this certificate presents with a passkey. */
export function androidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${hash}`;
}

export function serveWellKnown({ iosAppId, androidPackage, androidFingerprints }: PhoneApps): Hono {
  const androidLink = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints,
    },
  };
  return new Hono()
    .get('/apple-app-site-association', (http) =>
      http.json({ webcredentials: { apps: iosAppId ? [iosAppId] : [] } }),
    )
    .get('/assetlinks.json', (http) => http.json(androidPackage ? [androidLink] : []));
}
