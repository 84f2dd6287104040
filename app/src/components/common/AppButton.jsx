import { MAX_LABEL_FONT_SCALE } from '../../theme/fontScales';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const OUTLINE_CLASSES = 'border border-line bg-card dark:border-line-dark dark:bg-card-dark';
const VARIANTS = {
  primary: { classes: 'bg-action', tone: 'inverse' },
  good: { classes: 'bg-good', tone: 'inverse' },
  danger: { classes: 'bg-danger', tone: 'inverse' },
  outline: { classes: OUTLINE_CLASSES, tone: 'label' },
  dangerOutline: { classes: OUTLINE_CLASSES, tone: 'danger' },
  text: { classes: '', tone: 'action' },
};

const AppButton = ({ label, icon, variant = 'primary', isLoading, className = '', ...props }) => {
  const { classes, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${classes} ${className}`}
      {...props}
    >
      {isLoading ? <Spinner tone={tone} aria-hidden /> : null}
      {icon && !isLoading ? <Icon name={icon} tone={tone} /> : null}
      <AppText
        variant="strong"
        tone={tone}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default AppButton;
