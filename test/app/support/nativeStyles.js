import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// Stands in for global.css. Without it classes are inert under Jest, which hides phone-only faults.
const css = readFileSync(join(__dirname, 'dist', `${Platform.OS}.css`), 'utf8');

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
});
