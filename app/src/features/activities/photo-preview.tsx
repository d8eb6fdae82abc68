import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Note } from '../../ui/note';
import { CORNER_RADIUS, useColors } from '../../ui/theme';
import type { LocalActivity } from './sync/local-activity';
import { useActivityPhoto } from './sync/use-activity-photo';

export function PhotoPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Image
      accessible
      accessibilityLabel={t('activities.photo.description')}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.photo, { backgroundColor: colors.frame }]}
    />
  );
}

export function SavedPhoto({ activity }: { activity: LocalActivity }) {
  const { t } = useTranslation();
  const { data: uri, isError } = useActivityPhoto(activity);
  if (uri) return <PhotoPreview uri={uri} />;
  return (
    <Note icon="image-outline" text={t(isError ? 'activities.photo.unavailable' : 'ui.loading')} />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: CORNER_RADIUS },
});
