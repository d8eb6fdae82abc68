import type { LoanApplication } from '@farm/core/loans/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/fact';
import { Note } from '../../ui/note';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { useFields } from '../fields/field-queries';
import { RepaymentPanel } from './repayment-panel';

/** What the user entered and, after submission, the terms that were frozen with it. */
export function ApplicationContents({ application }: { application: LoanApplication }) {
  const { amount, termMonths, repaymentPlan, submission } = application;
  const terms = submission?.terms;
  const { t } = useTranslation();
  const { formatFullDateTime } = useFormats();
  const language = useLanguage();

  return (
    <>
      <Panel>
        <View accessible>
          <Text color="mutedText">{t('loans.purpose')}</Text>
          <Text>{application.purpose}</Text>
        </View>
        {repaymentPlan && (
          <Fact label={t('loans.plan')} value={t(`loans.plans.${repaymentPlan}`)} />
        )}
        <Fact label={t('loans.nationalId')} value={application.nationalId} />
      </Panel>
      <LinkedFieldsPanel application={application} />
      {terms && terms.monthlyRatePct !== null && (
        <RepaymentPanel
          amount={amount}
          termMonths={termMonths}
          plan={repaymentPlan ?? 'monthly'}
          monthlyRatePct={terms.monthlyRatePct}
          bsmvPct={terms.bsmvPct}
          kkdfPct={terms.kkdfPct}
        />
      )}
      {terms && (
        <Panel title={t('campaigns.terms')}>
          <Text>{terms.texts[language].terms}</Text>
        </Panel>
      )}
      <Panel title={t('loans.consent')}>
        <Text variant="caption">{application.consentText[language]}</Text>
        <Note icon="check-bold" text={formatFullDateTime(Date.parse(application.consentAt))} />
      </Panel>
    </>
  );
}

function LinkedFieldsPanel({ application }: { application: LoanApplication }) {
  const { fieldIds, submission } = application;
  const { t } = useTranslation();
  const { formatArea } = useFormats();
  const navigation = useNavigation();
  const { data: currentFields = [] } = useFields();
  const fields = submission?.fields ?? currentFields.filter(({ id }) => fieldIds.includes(id));
  if (fields.length === 0) return null;

  return (
    <Panel title={t('loans.linkedFields')}>
      {fields.map(({ id, name, areaHa }) => (
        <Fact key={id} label={name} value={formatArea(areaHa)} />
      ))}
      {submission && (
        <>
          <Note icon="lock-outline" text={t('loans.detail.frozenFields')} />
          <Button
            label={t('loans.submission.frozen.action')}
            onPress={() =>
              navigation.navigate('Submission', {
                source: { kind: 'frozen', applicationId: application.id },
              })
            }
          />
        </>
      )}
    </Panel>
  );
}
