import { PARSER_TIMEOUT_MS } from '@intray/rules/incomingMail/limits.js';
import { MINUTE_MS } from '@intray/rules/limits.js';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// A thread that has loaded jsdom takes about 85 MB, and one parses faster than mail can be stored.
const THREAD_COUNT = 1;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 112, maxYoungGenerationSizeMb: 12 };

/** Runs the exports of `worker/tasks.js` off the event loop, with bounded time and memory. */
export function createWorkerPool(log) {
  const pool = new Piscina({
    filename: new URL('../worker/tasks.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: MINUTE_MS,
    resourceLimits: RESOURCE_LIMITS,
  });
  // Tasks wait here and not in the pool, so that the timeout counts only their running time.
  const limitConcurrency = pLimit(THREAD_COUNT);

  /** Resolves to the task's result, or to null if it throws, times out or exhausts its heap. */
  const runTask = (name, input, transferList) =>
    limitConcurrency(async () => {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), PARSER_TIMEOUT_MS);
      try {
        return await pool.run(input, { name, transferList, signal: controller.signal });
      } catch (error) {
        // A parser's error message may quote the mail's content.
        log.warn({ task: name, type: error.name, code: error.code }, 'mail parser task failed');
        return null;
      } finally {
        clearTimeout(timer);
      }
    });

  return { runTask, close: () => pool.destroy() };
}
