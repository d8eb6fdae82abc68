import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WithConnectionBanner } from './connection-banner';
import { Header } from './header';
import { spacing, useColors } from './theme';

interface ScreenLayoutProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** A `TabBar`, joined to the header. */
  tabBar?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the offline banner's default text. */
  offlineMessage?: string;
  /** Fills the screen without scrolling: pass a `ScrollContent` or a list. */
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions,
  tabBar,
  footer,
  offlineMessage,
  children,
}: ScreenLayoutProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const navigatorState = navigation.getState();
  const isTab = navigatorState?.type === 'tab';
  const hasBackButton = !isTab && navigatorState?.routes[0]?.key !== route.key;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: footer ? colors.surface : colors.background,
          paddingBottom: isTab ? 0 : insets.bottom,
        },
      ]}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={hasBackButton ? () => navigation.goBack() : undefined}
        />
        {tabBar}
        <WithConnectionBanner offlineMessage={offlineMessage ?? t('ui.offline.staleData')}>
          <View style={[styles.fill, { backgroundColor: colors.background }]}>{children}</View>
        </WithConnectionBanner>
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
