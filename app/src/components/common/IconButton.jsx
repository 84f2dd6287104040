import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
  inset: { classes: 'bg-inset dark:bg-inset-dark', tone: 'label' },
  primary: { classes: 'bg-action', tone: 'inverse' },
  danger: { classes: 'bg-danger', tone: 'inverse' },
  onGradient: { classes: 'bg-inverse/20', tone: 'inverse' },
  plain: { classes: '', tone: 'label' },
};

const IconButton = ({ label, icon, variant = 'inset', tone, isLoading, ...props }) => {
  const iconTone = tone ?? VARIANTS[variant].tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANTS[variant].classes}`}
      {...props}
    >
      {isLoading ? (
        <Spinner tone={iconTone} aria-hidden />
      ) : (
        <Icon name={icon} size={22} tone={iconTone} />
      )}
    </Touchable>
  );
};

export default IconButton;
