import { generateKeyPairSync, randomUUID, webcrypto } from 'node:crypto';
import { Environment, Status } from '@apple/app-store-server-library';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign, jwtVerify } from 'jose';
import { appStoreEnvironments, appStoreVerifier } from '../entitlements/appStore';
import { sendJson, serveOnLoopback } from './loopback';

const BUNDLE_ID = 'com.example.reading';
const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

/** A certificate chain of our own, with the two extensions that Apple's library looks for. */
export async function signingAuthority() {
  type Issuer = { name: string; keys: webcrypto.CryptoKeyPair; der: Buffer };
  async function issue(name: string, extensions: Extension[], issuer?: Issuer): Promise<Issuer> {
    const keys = await webcrypto.subtle.generateKey(ES256, true, ['sign', 'verify']);
    const { rawData } = await X509CertificateGenerator.create({
      ...{ subject: name, issuer: issuer?.name ?? name, extensions, signingAlgorithm: ES256 },
      ...{ notBefore: new Date('2020-01-01'), notAfter: new Date('2099-01-01') },
      ...{ publicKey: keys.publicKey, signingKey: (issuer?.keys ?? keys).privateKey },
    });
    return { name, keys, der: Buffer.from(rawData) };
  }
  const isAuthority = new BasicConstraintsExtension(true);
  const root = await issue('CN=Root', [isAuthority]);
  const middle = await issue(
    'CN=Middle',
    [isAuthority, new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL)],
    root,
  );
  const leaf = await issue('CN=Leaf', [new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL)], middle);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'));
  const sign = (payload: object) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);
  return { root: root.der, sign };
}

/** The App Store Server API's Get All Subscription Statuses, and a verifier whose every call goes to it. */
export async function startAppStore(expiresDate: number) {
  const { root, sign } = await signingAuthority();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = {
    status: Status.ACTIVE,
    expiresDate,
    gracePeriodExpiresDate: expiresDate + 1000,
    down: false,
    paths: [] as string[],
  };
  const transaction = (fields: object = {}) => ({
    ...{ originalTransactionId: '1000', transactionId: '1001', bundleId: BUNDLE_ID, productId: 'premium_annual' },
    ...{ environment: Environment.PRODUCTION, expiresDate: state.expiresDate, ...fields },
  });

  const origin = await serveOnLoopback(async ({ url = '', headers }, _, response) => {
    state.paths.push(url);
    const bearer = headers.authorization!.replace('Bearer ', '');
    const known = await jwtVerify(bearer, apiKey.publicKey, { audience: 'appstoreconnect-v1' }).catch(() => undefined);
    if (known?.payload.bid !== BUNDLE_ID) return response.writeHead(401).end();
    if (state.down) return sendJson(response, 500, { errorCode: 5000001, errorMessage: 'An unknown error occurred.' });
    const [, environment] = /^\/(\w+)\/inApps\/v1\/subscriptions\/1000\b/.exec(url) ?? [];
    if (!environment) return sendJson(response, 404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    const latest = {
      ...{ originalTransactionId: '1000', status: state.status },
      signedTransactionInfo: await sign(transaction({ environment })),
      signedRenewalInfo: await sign({ environment, gracePeriodExpiresDate: state.gracePeriodExpiresDate }),
    };
    sendJson(response, 200, {
      environment,
      bundleId: BUNDLE_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }],
    });
  });

  const privateKey = apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const config = {
    bundleId: BUNDLE_ID,
    appId: 1,
    issuerId: randomUUID(),
    keyId: 'KEY',
    privateKey,
    rootCertificates: [root],
  };
  const environments = appStoreEnvironments(config, false);
  for (const { name, client } of environments) {
    // The client takes no address, so its field is replaced. If that is ever renamed, stop rather than call Apple.
    if (!('urlBase' in (client as object))) throw new Error("The library's client can no longer be redirected.");
    Object.assign(client, { urlBase: `${origin}/${name}` });
  }
  return { state, transaction, sign, verifier: appStoreVerifier(environments) };
}
