import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnsentWrites } from '../../../offline/outbox/outbox-context';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { spacing, useColors } from '../../../ui/theme';
import { TouchableRow } from '../../../ui/touchable-row';
import { listUnsentRecords } from './unsent-records';

/** Counts the refused records, or else the waiting ones, and opens their list. */
export function UnsentWorkBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const records = listUnsentRecords(useUnsentWrites());
  if (records.length === 0) return null;

  const refusedCount = records.filter(({ refusedWrite }) => refusedWrite).length;
  const hasRefusal = refusedCount > 0;
  const color = hasRefusal ? 'danger' : 'text';
  const label = hasRefusal
    ? t('outbox.refusedCount', { count: refusedCount })
    : t('outbox.waitingCount', { count: records.length });

  return (
    <TouchableRow
      aria-label={label}
      leading={
        <Icon name={hasRefusal ? 'alert-circle-outline' : 'cloud-upload-outline'} color={color} />
      }
      trailing={<Icon name="chevron-right" color="mutedText" />}
      onPress={() => navigation.navigate('UnsentWork')}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Text color={color}>{label}</Text>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderBottomWidth: 1 },
});
