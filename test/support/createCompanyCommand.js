import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const COMMAND_URL = new URL('../../server/src/createCompanyCommand.js', import.meta.url);

/** Runs `company:create` with the settings in `env`. The administrator's user ID is `code`. */
export function runCreateCompany(env, { code, password, timeZone = 'Asia/Seoul' }) {
  const options = `--code ${code} --name Acme --domain ${code}.example --time-zone ${timeZone}
    --admin-id ${code} --admin-name Ada --admin-email ada@${code}.example`;
  return spawnSync(process.execPath, [fileURLToPath(COMMAND_URL), ...options.split(/\s+/)], {
    env: { ...process.env, ...env },
    input: `${password}\n`,
    encoding: 'utf8',
  });
}
