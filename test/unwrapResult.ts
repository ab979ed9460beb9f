type Result<T> = { ok: true; value: T } | { ok: false };

/** Returns the value of an `ApiResult` or `WriteResult`, and throws for a failure. */
export async function unwrapResult<T>(promise: Promise<Result<T>>) {
  const result = await promise;
  if (!result.ok) throw new Error(`Expected a success, got ${JSON.stringify(result)}.`);
  return result.value;
}
