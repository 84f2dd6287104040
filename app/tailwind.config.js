const path = require('node:path');
const { light, dark, fixed } = require('./src/theme/colors.json');

// Each token becomes a pair of classes, such as `bg-card dark:bg-card-dark`.
const themedColors = Object.fromEntries(
  Object.keys(light).map((name) => [name, { DEFAULT: light[name], dark: dark[name] }]),
);

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: { ...themedColors, ...fixed },
      boxShadow: { soft: '0px 2px 4px rgba(0, 0, 0, 0.1)' },
      elevation: { soft: '2' },
    },
  },
};
