import { Switch, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

const SwitchRow = ({
  label,
  description,
  icon,
  tone,
  value,
  onChange,
  disabled,
  className = '',
}) => {
  const palette = usePalette();
  return (
    <View className={`min-h-12 flex-row items-center gap-3 ${className}`}>
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <View className="flex-1">
        <AppText variant="reading">{label}</AppText>
        {description ? <AppText variant="meta">{description}</AppText> : null}
      </View>
      <Switch
        // On a phone, Switch ignores aria-label.
        accessibilityLabel={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        trackColor={{ false: palette.secondary, true: palette.action }}
        thumbColor={palette.inverse}
        className="self-center"
        activeThumbColor={palette.inverse}
      />
    </View>
  );
};

export default SwitchRow;
