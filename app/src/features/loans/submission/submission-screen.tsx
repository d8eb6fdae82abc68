import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ScreenProps } from '../../../navigation/routes';
import { Note } from '../../../ui/note';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { spacing } from '../../../ui/theme';
import { ApplicantPanel } from './applicant-panel';
import { FieldRecordPanel } from './field-record-panel';
import { SubmissionNotice } from './submission-notice';
import { useSubmission } from './use-submission';

/** What the bank will receive, or what it received. */
export function SubmissionScreen({ route }: ScreenProps<'Submission'>) {
  const { source } = route.params;
  const { t } = useTranslation();
  const query = useSubmission(source);

  return (
    <Screen title={t(`loans.submission.${source.kind}.title`)}>
      <QueryView query={query}>
        {({ submission, records }) => (
          <FlatList
            data={records}
            keyExtractor={({ field }) => field.id}
            renderItem={({ item }) => <FieldRecordPanel record={item} source={source} />}
            ListHeaderComponent={
              <>
                <SubmissionNotice source={source} />
                <ApplicantPanel submission={submission} />
              </>
            }
            ListHeaderComponentStyle={styles.column}
            ListFooterComponent={
              <Note icon="information-outline" text={t('loans.submission.laterChanges')} />
            }
            contentContainerStyle={[styles.column, styles.list]}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  list: { padding: spacing.lg },
});
