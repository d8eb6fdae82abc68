import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type ColorName, CORNER_RADIUS, MAIN_CONTROL_HEIGHT, spacing, useColors } from './theme';
import { Touchable } from './touchable';

type ButtonKind = 'main' | 'outlined' | 'danger' | 'text';

const contentColors: Record<ButtonKind, ColorName> = {
  main: 'onSignal',
  outlined: 'text',
  danger: 'danger',
  text: 'text',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `main` is the yellow button, of which a screen has at most one. */
  kind?: ButtonKind;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button cuts its label off at one line, which large Turkish text overflows. */
export function Button({
  label,
  onPress,
  kind = 'outlined',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const contentColor = contentColors[kind];
  const kindStyles: Record<ButtonKind, ViewStyle> = {
    main: { backgroundColor: colors.signal, minHeight: MAIN_CONTROL_HEIGHT },
    outlined: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
    danger: { backgroundColor: colors.surface, borderColor: colors.danger, borderWidth: 1 },
    text: {},
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, kindStyles[kind], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} color={contentColor} />}
      <Text
        variant="label"
        color={contentColor}
        style={[styles.label, kind === 'text' && styles.link]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
});
