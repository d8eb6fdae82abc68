import { computeBounds } from '@farm/core/geometry/bounds';
import { describeSeasonDates } from '@farm/core/record/display/describe-season-dates';
import type { FieldRecord } from '@farm/core/record/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../../i18n/use-formats';
import { useLanguage } from '../../../i18n/use-language';
import type { SubmissionSource } from '../../../navigation/routes';
import { LinkPanel } from '../../../ui/link-panel';
import { Text } from '../../../ui/text';
import { spacing, useColors } from '../../../ui/theme';
import { FieldPicture } from '../../imagery/field-picture';
import { SeasonLink } from '../../record/season/season-link';

const PICTURE_SIZE = { width: 80, height: 80 };

/** A linked field's boundary, and a link to each of its seasons. */
export function FieldRecordPanel({
  record,
  source,
}: {
  record: FieldRecord;
  source: SubmissionSource;
}) {
  const { id: fieldId, name, polygon, areaHa, irrigated } = record.field;
  const { t } = useTranslation();
  const { formatArea } = useFormats();
  const language = useLanguage();
  const colors = useColors();
  const navigation = useNavigation();

  return (
    <LinkPanel>
      <View style={[styles.heading, { borderColor: colors.divider }]}>
        <FieldPicture
          boundary={polygon}
          size={PICTURE_SIZE}
          camera={{ bounds: computeBounds(polygon), padding: spacing.sm }}
          image={undefined}
          fillColor={colors.surface}
        />
        <View style={styles.text}>
          <Text variant="panelTitle" role="heading">
            {name}
          </Text>
          <Text color="mutedText">{formatArea(areaHa)}</Text>
          <Text color="mutedText">
            {t(irrigated ? 'loans.submission.irrigated' : 'loans.submission.rainFed')}
          </Text>
        </View>
      </View>
      {record.seasons.map((season) => (
        <SeasonLink
          key={season.start}
          title={t(`crops.${season.crop}`)}
          detail={describeSeasonDates(season, record.asOf, language)}
          season={season}
          onPress={() =>
            navigation.navigate('SubmissionSeason', { source, fieldId, seasonStart: season.start })
          }
        />
      ))}
    </LinkPanel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
});
