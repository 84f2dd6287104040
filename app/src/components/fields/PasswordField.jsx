import { useState } from 'react';
import IconButton from '../common/IconButton';
import TextField from './TextField';

const PasswordField = (props) => {
  const [isRevealed, setIsRevealed] = useState(false);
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
