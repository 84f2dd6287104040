const { execFile } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const path = require('node:path');
const { promisify } = require('node:util');

module.exports = () =>
  Promise.all([startSampleServer(), compileStyles('ios'), compileStyles('android')]);

/** Starts the real server with the sample company, for sampleServer.js. */
async function startSampleServer() {
  const { seedSampleCompany } = await import('../../../dev/sampleCompany/index.js');
  const { startTestServer } = await import('../../support/testServer.js');
  const password = randomUUID();
  globalThis.sampleServer = await startTestServer();
  await seedSampleCompany(globalThis.sampleServer, { password });
  process.env.SAMPLE_SERVER_URL = globalThis.sampleServer.url;
  process.env.SAMPLE_PASSWORD = password;
}

/** Compiles the app's Tailwind CSS for `platform`, as Metro does, for nativeStyles.js. */
function compileStyles(platform) {
  const outputPath = path.join(__dirname, 'dist', `${platform}.css`);
  return promisify(execFile)(
    'npx',
    ['tailwindcss', '--input', 'global.css', '--output', outputPath, '--no-autoprefixer'],
    {
      cwd: path.resolve(__dirname, '../../../app'),
      env: { ...process.env, NATIVEWIND_OS: platform },
    },
  );
}
