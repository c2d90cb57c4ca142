import { ApiError, ERRORS, type ErrorCode } from '@pfra/core/api/contract';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';

const BY_STATUS: Record<number, ErrorCode> = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type' };

/** A database error's message holds the query and its values, so only the kind of failure and its place are logged. */
export function logFailure(log: FastifyBaseLogger, error: unknown, what: string): void {
  const { name, code, cause, stack } = Object(error) as FastifyError;
  const frames = stack
    ?.split('\n')
    .filter((line) => /^ +at /.test(line))
    .slice(0, 5);
  log.error({ name, code: code ?? (cause as FastifyError | undefined)?.code, frames }, what);
}

export function asApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const [first] = error.validation ?? [];
  if (first)
    return new ApiError(
      'bad_request',
      `${first.instancePath.slice(1) || error.validationContext}: ${first.message}`,
    );
  const status = error.statusCode ?? 500;
  if (status < 500) return new ApiError(BY_STATUS[status] ?? 'bad_request');
  logFailure(request.log, error, `${request.method} ${request.routeOptions.url} failed`);
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = asApiError(error, request);
  void reply.status(ERRORS[code][0]).send({ code, message });
}
