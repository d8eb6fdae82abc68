import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { LabeledControl } from '../../ui/form/labeled-control';
import { spacing } from '../../ui/theme';
import type { ActivityFormValues } from './form-values';
import { PhotoPreview, SavedPhoto } from './photo-preview';
import type { LocalActivity } from './sync/local-activity';
import type { PhotoPicker } from './use-photo-picker';

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;

interface PhotoFieldProps {
  /** The activity being edited, whose photo shows until it is removed. */
  activity: LocalActivity | undefined;
  picker: PhotoPicker;
}

export function PhotoField({ activity, picker: { picking, removePhoto } }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { values } = useFormikContext<ActivityFormValues>();
  const label = t('activities.photo.label');

  if (values.newPhotoBase64 !== null || values.keepsSavedPhoto) {
    return (
      <LabeledControl label={label}>
        {values.newPhotoBase64 !== null && (
          <PhotoPreview uri={`data:image/jpeg;base64,${values.newPhotoBase64}`} />
        )}
        {values.keepsSavedPhoto && activity && <SavedPhoto activity={activity} />}
        <Button icon="close" label={t('activities.photo.remove')} onPress={removePhoto} />
      </LabeledControl>
    );
  }

  const isDenied = picking.data === 'denied';
  const problem = isDenied ? 'denied' : picking.error && 'failed';
  return (
    <LabeledControl
      label={label}
      errorText={problem ? t(`activities.photo.${problem}`) : undefined}
    >
      <View style={styles.row}>
        {sources.map(({ source, icon }) => (
          <Button
            key={source}
            icon={icon}
            label={t(`activities.photo.${source}`)}
            isLoading={picking.isPending && picking.variables === source}
            isDisabled={picking.isPending}
            onPress={() => picking.mutate(source)}
            style={styles.source}
          />
        ))}
      </View>
      {isDenied && (
        <Button
          icon="cog-outline"
          label={t('activities.photo.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  source: { flex: 1 },
});
