import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { CORNER_RADIUS, MAIN_CONTROL_HEIGHT, spacing, useColors } from '../theme';
import { Touchable } from '../touchable';
import { LabeledControl } from './labeled-control';

interface PickerButtonProps {
  label: string;
  icon: IconName;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  hint?: string;
  errorText?: string;
  onOpen: () => void;
  onClear?: () => void;
}

/** Looks like a text input, shows the chosen value, and opens a picker. */
export function PickerButton({
  label,
  icon,
  valueText,
  hint,
  errorText,
  onOpen,
  onClear,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasValue = valueText !== undefined;
  const text = valueText ?? t('ui.choose');
  const borderColor = errorText === undefined ? colors.outline : colors.danger;

  function openPicker() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <LabeledControl label={label} hint={hint} errorText={errorText}>
      <View style={[styles.outline, { backgroundColor: colors.surface, borderColor }]}>
        <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={styles.button}>
          <Text color={hasValue ? 'text' : 'mutedText'} style={styles.value}>
            {text}
          </Text>
          <Icon name={icon} />
        </Touchable>
        {hasValue && onClear && <IconButton icon="close" label={t('ui.clear')} onPress={onClear} />}
      </View>
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    minHeight: MAIN_CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  value: { flex: 1, paddingVertical: spacing.sm },
});
