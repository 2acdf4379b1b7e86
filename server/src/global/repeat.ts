/**
 * Runs `work`, which must not reject, at an interval and never twice at once. The function
 * returned ends that and waits for a run under way.
 */
export function repeat(interval: number, work: () => Promise<unknown>): () => Promise<void> {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= work().finally(() => (running = undefined));
  }, interval);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
