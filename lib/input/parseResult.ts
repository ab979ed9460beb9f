/** The outcome of reading user input. `error` is a message for the user that names the cause. */
export type ParseResult<T> = { ok: true; value: T } | { ok: false; error: string };
