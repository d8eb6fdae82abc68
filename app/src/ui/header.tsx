import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { MAIN_CONTROL_HEIGHT, spacing, useColors } from './theme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ backgroundColor: colors.frame, paddingTop: insets.top }}>
      <View style={styles.row}>
        {onBack && (
          <IconButton icon="arrow-left" color="onFrame" label={t('ui.back')} onPress={onBack} />
        )}
        <View
          style={[styles.title, !onBack && styles.leadingTitle, !actions && styles.trailingTitle]}
        >
          <Text variant="screenTitle" color="onFrame" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="onFrame">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MAIN_CONTROL_HEIGHT,
    padding: spacing.xs,
  },
  title: { flex: 1 },
  leadingTitle: { marginLeft: spacing.md },
  trailingTitle: { marginRight: spacing.md },
});
