import { generateKeyPairSync, type KeyObject, randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { AppleSignIn } from '@core/accounts';
import fastify from 'fastify';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';
import { sha256 } from '../http/digest';
import { scratchFolder } from './serverProcess';

const ISSUER = 'https://appleid.apple.com';
const APP = { APPLE_BUNDLE_ID: 'app.jlptreading', APPLE_TEAM_ID: 'TEAM123456', APPLE_SIGN_IN_KEY_ID: 'KEY1234567' };

export const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const signing = rsaKeys();

/** Answers as Sign in with Apple's REST API is documented to, with keys of its own. */
export async function startAppleServer(now: number) {
  const operator = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const folder = scratchFolder();
  const keyFile = path.join(folder, 'key.p8');
  writeFileSync(keyFile, operator.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const state = { down: false, issued: [] as string[], revoked: [] as string[] };
  const codes = new Map<string, string>();

  const tokenWith = (claims: JWTPayload, key: KeyObject = signing.privateKey) =>
    new SignJWT({ iss: ISSUER, aud: APP.APPLE_BUNDLE_ID, exp: now / 1000 + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'one' })
      .sign(key);

  const isOperator = (form: URLSearchParams) =>
    jwtVerify(form.get('client_secret')!, operator.publicKey, {
      issuer: APP.APPLE_TEAM_ID,
      subject: form.get('client_id')!,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(now),
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === APP.APPLE_SIGN_IN_KEY_ID,
      () => false,
    );

  const server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, text, done) =>
    done(null, new URLSearchParams(text as string)),
  );
  server.addHook('preHandler', async ({ body }, reply) => {
    if (state.down) return reply.code(503).send();
    if (body && !(await isOperator(body as URLSearchParams))) return reply.code(400).send({ error: 'invalid_client' });
  });
  server.get('/auth/keys', () => ({
    keys: [{ ...signing.publicKey.export({ format: 'jwk' }), kid: 'one', alg: 'RS256', use: 'sig' }],
  }));
  server.post<{ Body: URLSearchParams }>('/auth/token', async ({ body }, reply) => {
    const sub = body.get('grant_type') === 'authorization_code' && codes.get(body.get('code')!);
    if (!sub) return reply.code(400).send({ error: 'invalid_grant' });
    codes.delete(body.get('code')!);
    state.issued.push(randomUUID());
    return { refresh_token: state.issued.at(-1), id_token: await tokenWith({ sub }), token_type: 'Bearer' };
  });
  server.post<{ Body: URLSearchParams }>('/auth/revoke', ({ body }, reply) => {
    state.revoked.push(body.get('token')!);
    return reply.send();
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close().then(() => rmSync(folder, { recursive: true })));

  /** What the phone sends after Apple's sheet. */
  async function authorize(claims: JWTPayload = {}, key?: KeyObject): Promise<AppleSignIn> {
    const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
    const { sub = 'apple-user' } = claims;
    codes.set(authorizationCode, sub);
    return { identityToken: await tokenWith({ sub, nonce: sha256(nonce), ...claims }, key), authorizationCode, nonce };
  }
  return { origin, settings: { ...APP, APPLE_SIGN_IN_KEY_FILE: keyFile }, state, authorize };
}
