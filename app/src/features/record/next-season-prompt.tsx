import type { Field } from '@farm/core/fields/schemas';
import { findEndedSeason } from '@farm/core/record/production-history';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../api/use-today';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Asks what was sown next, once the field's season has ended. */
export function NextSeasonPrompt({ field }: { field: Field }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const season = findEndedSeason(field.seasonRecords, useToday());
  if (!season) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('NewSeason', { fieldId: field.id })}
      style={[styles.prompt, { backgroundColor: colors.noticeTint }]}
    >
      <Icon name="sprout-outline" />
      <View style={styles.text}>
        <Text variant="caption">
          {t('record.newSeason.ended', { crop: t(`crops.${season.crop}`) })}
        </Text>
        <Text variant="label">{t('record.newSeason.question')}</Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
