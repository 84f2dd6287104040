import { Text } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/fontScales';
import { TEXT_TONE_CLASSES } from '../../theme/tones';

const VARIANTS = {
  figure: { classes: 'text-2xl font-bold', tone: 'title' },
  heading: { classes: 'text-lg font-bold', tone: 'title' },
  rowTitle: { classes: 'text-base font-semibold', tone: 'title' },
  reading: { classes: 'text-base', tone: 'title' },
  strong: { classes: 'text-sm font-semibold', tone: 'title' },
  label: { classes: 'text-sm font-medium', tone: 'label' },
  body: { classes: 'text-sm', tone: 'label' },
  overline: { classes: 'text-xs font-semibold uppercase tracking-wider', tone: 'secondary' },
  meta: { classes: 'text-xs', tone: 'secondary' },
};

/** `variant` sets size and weight, `tone` the color. `className` is for layout only. */
const AppText = ({ variant = 'body', tone, className = '', ...props }) => {
  const { classes, tone: defaultTone } = VARIANTS[variant];
  const toneClasses = TEXT_TONE_CLASSES[tone ?? defaultTone];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${classes} ${toneClasses} ${className}`}
      {...props}
    />
  );
};

export default AppText;
