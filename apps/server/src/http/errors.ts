import type { ErrorBody } from '@core/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** A refusal that the client is told about. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

const CODES_BY_STATUS: Record<number, string> = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };

function describe(error: FastifyError): [status: number, body: ErrorBody] | undefined {
  if (error instanceof ApiError) return [error.status, { code: error.code, message: error.message }];
  if (hasZodFastifySchemaValidationErrors(error)) {
    const { instancePath, message } = error.validation[0]!;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return [400, { code: 'invalid_request', message: `${field}: ${message}` }];
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  return [status, { code: CODES_BY_STATUS[status] ?? 'invalid_request', message: error.message }];
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const known = describe(error);
  // A failed query's own message lists its parameters, which are learners' data. Its cause does not.
  const fault = error.cause instanceof Error ? error.cause : error;
  if (!known) request.log.error({ route: request.routeOptions.url, stack: fault.stack }, 'request failed');
  const [status, body] = known ?? [500, { code: 'internal', message: 'Something went wrong on the server.' }];
  if (error instanceof ApiError) void reply.headers(error.headers);
  void reply.code(status).header('cache-control', 'no-store').send(body);
}
