import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorCode } from '../../../contract/api';
import { ApiError } from '../errors';

export const BODY_LIMIT_BYTES = 192 * 1024;

const statusByCode: Record<ErrorCode, number> = {
  bad_request: 400,
  missing_credentials: 401,
  unknown_user: 401,
  wrong_secret: 401,
  untrusted_sender: 401,
  not_found: 404,
  body_too_large: 413,
  invalid_proof: 422,
  wrong_app: 422,
  rate_limited: 429,
  internal: 500,
  store_off: 503,
  store_unavailable: 503,
};

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('body_too_large', `The body is over ${BODY_LIMIT_BYTES} bytes.`);
  }
  if (statusCode === 429) return new ApiError('rate_limited', message);
  if (statusCode === 415) return new ApiError('bad_request', 'Send the body as application/json.');
  if (statusCode < 500) return new ApiError('bad_request', message.slice(0, 500));
  return new ApiError('internal', 'The server failed. Its log has the cause.');
}

/** Gives every failure the contract's one error shape. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const failure = toApiError(error);
  const { code, message } = failure;
  if (code === 'internal') request.log.error({ err: error }, 'request failed');
  // A validation message can quote what was sent.
  else request.log.info({ code, reason: code === 'bad_request' ? undefined : message }, 'refused');
  void reply.status(statusByCode[code]).send(failure.toBody());
}
