/**
 * Keeps later toasts on screen until they are tapped or replaced, so that a test does not race
 * their timeout. It postpones every new timer of `page` that is as long as the shortest toast.
 */
export const suspendToastTimeouts = (page) =>
  page.evaluate(() => {
    const MIN_TOAST_DURATION_MS = 3500;
    const POSTPONED_DELAY_MS = 600_000;
    const startTimer = globalThis.setTimeout;
    globalThis.setTimeout = (callback, delayMs, ...args) =>
      startTimer(
        callback,
        delayMs >= MIN_TOAST_DURATION_MS ? POSTPONED_DELAY_MS : delayMs,
        ...args,
      );
  });
