/** Failures carry a code. Only the UI turns codes into sentences. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export const succeed = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });
export const fail = <const Failure>(error: Failure): Result<never, Failure> => ({ ok: false, error });
