import { z } from 'zod';
import type { Message } from './messages';

/** Every error code of the HTTP API, with its status. */
const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  user_inactive: 403,
  not_found: 404,
  conflict: 409,
  stale_record: 409,
  no_organisation: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  no_rated_items: 422,
  invalid_rating: 422,
  invalid_value: 422,
  unknown_reference: 422,
  photo_missing: 422,
  invalid_transition: 422,
  completion_note_required: 422,
  history_full: 422,
  invalid_token: 422,
  invalid_rows: 422,
  too_many_rows: 422,
  upgrade_required: 426,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** A refusal with an API error code. Rules throw it; the server sends it as the reply. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: unknown;

  constructor(code: ErrorCode, message: string, details?: unknown) {
    super(message);
    this.code = code;
    this.statusCode = ERROR_STATUS_BY_CODE[code];
    this.details = details;
  }
}

// `code` is an open string, so a client can read the errors of a later server.
export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/**
 * One entry of the `details` array of `validation_failed`, and of a `conflict` about a field. An
 * issue that no form can cause, such as a wrong JSON type, has no `code`.
 */
export interface FieldIssue extends Partial<Message> {
  /** Dot-separated, for example `items.3.weight`. */
  path: string;
  message: string;
}
