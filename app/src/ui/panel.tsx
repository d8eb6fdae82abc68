import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from './text';
import { CORNER_RADIUS, spacing, useColors } from './theme';

interface PanelProps extends ViewProps {
  title?: string;
}

export function Panel({ title, style, children, ...props }: PanelProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        style,
      ]}
      {...props}
    >
      {title !== undefined && (
        <Text variant="panelTitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: CORNER_RADIUS },
});
