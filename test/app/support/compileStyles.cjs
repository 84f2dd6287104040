const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

/** Compiles the app's Tailwind CSS for each phone platform, as Metro does, for nativeStyles.js. */
module.exports = () => Promise.all(['ios', 'android'].map(compileStyles));

function compileStyles(platform) {
  const outputPath = path.join(__dirname, 'dist', `${platform}.css`);
  return promisify(execFile)(
    'npx',
    ['tailwindcss', '--input', 'global.css', '--output', outputPath],
    {
      cwd: path.resolve(__dirname, '../../../app'),
      env: { ...process.env, NATIVEWIND_OS: platform },
    },
  );
}
