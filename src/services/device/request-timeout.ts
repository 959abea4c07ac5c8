/** Aborts the request after `timeoutMs` in total. The `timeout` of axios is an idle timeout on iOS. */
export async function requestWithTimeout<Result>(
  timeoutMs: number,
  sendRequest: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await sendRequest(controller);
  } finally {
    clearTimeout(timeoutId);
  }
}
