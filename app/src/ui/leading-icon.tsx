import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './icon';
import { typography } from './theme';

interface LeadingIconProps extends ComponentProps<typeof Icon> {
  textVariant: keyof typeof typography;
}

/** Centered on the first line of the `textVariant` text beside it, at any font scale. */
export function LeadingIcon({ textVariant, ...props }: LeadingIconProps) {
  const { fontScale } = useWindowDimensions();
  // Icons do not scale, so a font scale below 1 would clip them.
  const height = typography[textVariant].lineHeight * Math.max(fontScale, 1);
  return (
    <View style={[styles.line, { height }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
