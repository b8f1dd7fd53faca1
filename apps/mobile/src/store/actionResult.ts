/** The outcome of a store action. Actions return an `errorCode` and never throw. */
export type ActionResult<Code extends string, Value = unknown> =
  ({ ok: true } & Value) | { ok: false; errorCode: Code };

/** The outcome of a form's action. `fieldErrors` holds each field's issue text, for `formatIssue`. */
export type FormResult<Code extends string, Field extends string> =
  | { ok: true }
  | { ok: false; errorCode: Code | 'invalid_input'; fieldErrors?: Partial<Record<Field, string>> };
