import { useState } from 'react';
import IconButton from '../common/IconButton';
import TextField from './TextField';

const PasswordField = ({ isInitiallyRevealed = false, ...props }) => {
  const [isRevealed, setIsRevealed] = useState(isInitiallyRevealed);
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
