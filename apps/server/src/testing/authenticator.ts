import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HOLDS_CREDENTIAL = 0x40;

const sha256 = (data) => createHash('sha256').update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString('base64url');

/** One passkey in software. It answers WebAuthn options as a device would. */
export function createAuthenticator(home = 'http://localhost:3000') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const credential = { id: encoded(rawId), rawId: encoded(rawId), type: 'public-key' };
  const dataFor = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  function coseKey() {
    const { x, y } = publicKey.export({ format: 'jwk' });
    const [keyType, algorithm, curve] = [
      [1, 2],
      [3, -7],
      [-1, 1],
    ];
    const point = [x, y].map((part, index) => [-2 - index, Buffer.from(part, 'base64url')]);
    return isoCBOR.encode(new Map([keyType, algorithm, curve, ...point]));
  }

  return {
    create({ challenge, rp }) {
      const authData = Buffer.concat([
        dataFor(rp.id, PRESENT | VERIFIED | HOLDS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        coseKey(),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const client = JSON.stringify({ type: 'webauthn.create', challenge, origin: home });
      return {
        ...credential,
        response: {
          clientDataJSON: encoded(client),
          attestationObject: encoded(isoCBOR.encode(attestation)),
        },
      };
    },

    get({ challenge, rpId }, { origin = home, isVerified = true } = {}) {
      const data = dataFor(rpId, isVerified ? PRESENT | VERIFIED : PRESENT);
      const client = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      return {
        ...credential,
        response: {
          clientDataJSON: encoded(client),
          authenticatorData: encoded(data),
          signature: encoded(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey)),
        },
      };
    },
  };
}
