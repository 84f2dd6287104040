import { TextInput } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/fontScales';
import { usePalette } from '../../theme/usePalette';

// `text-[16px]` sets no line height, which would push single-line text off center on iOS.
const PlainInput = ({ className = 'min-h-11', ...props }) => (
  <TextInput
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    placeholderTextColor={usePalette().secondary}
    textAlignVertical={props.multiline ? 'top' : 'center'}
    className={`flex-1 py-2.5 pl-0 pr-2 text-[16px] text-title dark:text-title-dark ${className}`}
    {...props}
  />
);

export default PlainInput;
