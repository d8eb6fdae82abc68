import { StyleSheet } from 'react-native';
import {
  TextInput as PaperTextInput,
  type TextInputProps as PaperTextInputProps,
} from 'react-native-paper';

import { CORNER_RADIUS, typography, useColors } from './theme';

export type TextInputProps = Omit<PaperTextInputProps, 'label' | 'mode' | 'ref' | 'style'>;

export function TextInput(props: TextInputProps) {
  const colors = useColors();
  return (
    <PaperTextInput
      mode="outlined"
      outlineStyle={styles.outline}
      style={{ backgroundColor: colors.surface, fontSize: typography.body.fontSize }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: CORNER_RADIUS },
});
