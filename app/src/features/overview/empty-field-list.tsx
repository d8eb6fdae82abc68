import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ParcelPicture } from '../auth/parcel-picture';

export function EmptyFieldList({ onAddField }: { onAddField: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel style={styles.panel}>
      <ParcelPicture />
      <View style={styles.content}>
        <Text variant="screenTitle" role="heading">
          {t('overview.empty.title')}
        </Text>
        <Text color="mutedText">{t('overview.empty.message')}</Text>
        <Button kind="main" icon="plus" label={t('overview.addField')} onPress={onAddField} />
        <Button
          icon="file-import-outline"
          label={t('boundaries.title')}
          onPress={() => navigation.navigate('BoundaryImport')}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, overflow: 'hidden', marginVertical: 'auto' },
  content: { gap: spacing.md, padding: spacing.lg },
});
