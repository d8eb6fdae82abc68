import type { Field } from '@farm/core/fields/schemas';
import { findEndedSeason } from '@farm/core/record/production-history';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '../../api/use-today';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { TouchableRow } from '../../ui/touchable-row';

/** Asks what was sown next, once the field's season has ended. */
export function NextSeasonPrompt({ field }: { field: Field }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const season = findEndedSeason(field.seasonRecords, useToday());
  if (!season) return null;

  return (
    <TouchableRow
      leading={<Icon name="sprout-outline" />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('NewSeason', { fieldId: field.id })}
      style={[styles.prompt, { backgroundColor: colors.noticeTint, borderColor: colors.divider }]}
    >
      <Text variant="caption">
        {t('record.newSeason.ended', { crop: t(`crops.${season.crop}`) })}
      </Text>
      <Text variant="label">{t('record.newSeason.question')}</Text>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderTopWidth: 1 },
});
