import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colors = useColors();
  return <NativeText style={[typography[variant], { color: colors[color] }, style]} {...props} />;
}
