import { fork } from 'node:child_process';
import { IMPORT_PARSE_TIMEOUT_MS } from '@intray/rules/org/limits.js';
import pLimit from 'p-limit';
import { ApiError, createRateLimitError } from '../../../lib/errors.js';
import { createTooComplexError } from './parser/fileErrors.js';

const PARSER_URL = new URL('parser/main.js', import.meta.url);
const MAX_WAITING_FILE_COUNT = 20;
const PROCESS_OPTIONS = {
  execArgv: ['--max-old-space-size=192'],
  env: {},
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  timeout: IMPORT_PARSE_TIMEOUT_MS,
};

const limitProcesses = pLimit(2);

/**
 * Resolves to the result of `parseMemberTable` for the file's `bytes`. A small workbook can expand
 * to billions of cells, and one huge allocation in a worker thread would abort the whole server.
 */
export async function parseInChildProcess(bytes) {
  if (limitProcesses.pendingCount >= MAX_WAITING_FILE_COUNT) throw createRateLimitError();
  const { table, error } = await limitProcesses(() => runParser(bytes));
  if (error) throw new ApiError(error.status, error.code, error.message, { fields: error.fields });
  return table;
}

const runParser = (bytes) =>
  new Promise((resolve, reject) => {
    const child = fork(PARSER_URL, PROCESS_OPTIONS);
    child.once('message', resolve);
    child.on('error', reject);
    // The timeout and the heap limit both end the process with a signal.
    child.once('close', (exitCode, signal) =>
      reject(signal ? createTooComplexError() : new Error(`Parser exited with code ${exitCode}`)),
    );
    child.send(bytes);
  });
