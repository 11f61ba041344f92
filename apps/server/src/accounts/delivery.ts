import { CODE_MINUTES, type CodeSent } from '@core/accounts';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { createTransport } from 'nodemailer';
import { ApiError } from '../http/errors';
import type { Settings } from '../settings';
import type { DeliverCode } from './emailCodes';

export type Courier = CodeSent & { deliver: DeliverCode };

const SMTP_TIMEOUT_MS = 10_000;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;
const HOST_FROM_ANDROID_EMULATOR = '10.0.2.2';

function isLoopback(host = ''): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback');
}

/** A proxy left at its defaults may add no header at all, but then it speaks HTTP/1.0 or passes on a public name. */
function isLocalAndUnproxied(
  { HOST, TRUST_PROXY }: Settings,
  { socket, headers, hostname, raw }: FastifyRequest,
): boolean {
  return (
    isLoopback(HOST) &&
    !TRUST_PROXY &&
    isLoopback(socket.remoteAddress) &&
    (isLoopback(hostname) || hostname === HOST_FROM_ANDROID_EMULATOR) &&
    raw.httpVersion !== '1.0' &&
    !Object.keys(headers).some(name => PROXY_HEADER.test(name))
  );
}

function mailCourier(url: string, from: string | undefined, log: FastifyBaseLogger): Courier {
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const deliver: DeliverCode = async (address, code) => {
    const text = `${code} is your code to sign in to JLPT Reading. It works once, for ${CODE_MINUTES} minutes.

If you did not ask for it, you can ignore this email.\n`;
    try {
      await transport.sendMail({ from, to: { name: '', address }, subject: 'Your JLPT Reading sign-in code', text });
    } catch (error) {
      // The error's own message quotes the address.
      const {
        code: reason,
        responseCode,
        command,
      } = error as { code?: string; responseCode?: number; command?: string };
      log.error({ reason, responseCode, command }, 'the SMTP server did not take a sign-in email');
      throw new ApiError(503, 'email_failed', "The email couldn't be sent. Check the address, or try again later.");
    }
  };
  return { delivery: 'email', deliver };
}

const terminal: Courier = {
  delivery: 'terminal',
  deliver: async (_email, code) => console.log(`Sign-in code: ${code}`),
};

/** Gives the way to deliver a code for a request, or refuses it. */
export function createCouriers(settings: Settings, log: FastifyBaseLogger): (request: FastifyRequest) => Courier {
  const mail = settings.SMTP_URL && mailCourier(settings.SMTP_URL, settings.MAIL_FROM, log);
  return request => {
    if (mail) return mail;
    if (isLocalAndUnproxied(settings, request)) return terminal;
    throw new ApiError(503, 'not_set_up', "Email sign-in isn't set up on this server.");
  };
}
