import type { Crop } from '@farm/core/crops/crop';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DateField } from '../../ui/form/date-field';
import { useFormField } from '../../ui/form/use-form-field';
import { YesNoField } from '../../ui/form/yes-no-field';
import { Icon } from '../../ui/icon';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CropField } from './crop-field';

interface SheetHeaderProps {
  /** Shown before the crop while the sheet is closed. */
  name?: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

interface FieldDetailsSheetProps extends SheetHeaderProps {
  /** Shown above the crop, irrigation and sowing date inputs. */
  children: ReactNode;
}

/** A row under the map that opens over it, so that the map and the inputs each get the screen. */
export function FieldDetailsSheet({
  name,
  isOpen,
  onOpenChange,
  children,
}: FieldDetailsSheetProps) {
  const { backdrop, surface } = useTheme().colors;

  // Android's back button closes the sheet, and not the screen behind it.
  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onOpenChange(false);
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, onOpenChange]),
  );
  return (
    <>
      <View aria-hidden={isOpen}>
        <SheetHeader name={name} isOpen={false} onOpenChange={onOpenChange} />
      </View>
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Pressable
            accessible={false}
            onPress={() => onOpenChange(false)}
            style={[styles.fill, { backgroundColor: backdrop }]}
          />
          <View style={[styles.sheet, { backgroundColor: surface }]}>
            <SheetHeader isOpen onOpenChange={onOpenChange} />
            <DetailInputs>{children}</DetailInputs>
          </View>
        </View>
      )}
    </>
  );
}

function SheetHeader({ name, isOpen, onOpenChange }: SheetHeaderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const crop = useFormField<Crop | null>('crop').value;
  const summary = [name, crop && t(`crops.${crop}`)].filter(Boolean).join(' · ');

  return (
    <Touchable
      aria-label={t('fields.details.title')}
      aria-expanded={isOpen}
      onPress={() => onOpenChange(!isOpen)}
      style={[styles.header, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Text variant="panelTitle">{t('fields.details.title')}</Text>
      <Text color="mutedText" numberOfLines={1} style={styles.summary}>
        {isOpen ? '' : summary}
      </Text>
      <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} />
    </Touchable>
  );
}

function DetailInputs({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ScrollContent contentContainerStyle={styles.inputs}>
      {children}
      <CropField />
      <YesNoField name="irrigated" label={t('fields.details.irrigated')} />
      <DateField name="sowingDate" label={t('fields.details.sowingDate')} isOptional />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
  summary: { flex: 1, textAlign: 'right' },
  inputs: { paddingTop: spacing.xs },
});
