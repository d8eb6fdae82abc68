import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MIN_TARGET_SIZE } from '../theme';
import { TextField, type TextFieldProps } from './text-field';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'ui.hidePassword' : 'ui.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, margin: 0 },
});
