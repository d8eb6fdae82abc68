import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ProviderProps } from 'react-native-paper';

import { type ColorName, useColors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the text or the control beside it carries the meaning. */
export function Icon({ name, color = 'text', size = 24 }: IconProps) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Hides the icons inside Paper's components from screen readers too. */
export const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};
