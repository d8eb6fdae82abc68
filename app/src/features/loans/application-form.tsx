import { getLoanLimits } from '@farm/core/campaigns/campaign-limits';
import type { LoanConfig } from '@farm/core/loans/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { FormLayout } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { Note } from '../../ui/note';
import { ScrollContent } from '../../ui/scroll-content';
import { spacing } from '../../ui/theme';
import { useMonthlyRatePct } from '../campaigns/use-monthly-rate-pct';
import { ConsentField, NationalIdField } from './applicant-inputs';
import type { ApplicationFormContext } from './form-values';
import { LinkedFieldsField } from './linked-fields-field';
import { LoanInputs } from './loan-inputs';
import { RepaymentPanel } from './repayment-panel';
import { PreviewAction } from './submission/preview-action';
import { useApplicationForm } from './use-application-form';

export function ApplicationForm({
  config,
  ...context
}: ApplicationFormContext & { config: LoanConfig }) {
  const { campaign, draft, fields } = context;
  const { t } = useTranslation();
  const language = useLanguage();
  const monthlyRatePct = useMonthlyRatePct(campaign);
  const { form, getButtonProps, validAmount, validFieldIds, validTermMonths } =
    useApplicationForm(context);

  function renderEstimate() {
    if (monthlyRatePct === null)
      return <Note icon="information-outline" text={t('loans.repayment.noRate')} />;
    if (validAmount === undefined || validTermMonths === undefined) {
      return <Note icon="calculator-variant-outline" text={t('loans.repayment.needsInput')} />;
    }
    return (
      <RepaymentPanel
        amount={validAmount}
        termMonths={validTermMonths}
        plan={form.values.repaymentPlan}
        monthlyRatePct={monthlyRatePct}
        bsmvPct={config.bsmvPct}
        kkdfPct={config.kkdfPct}
      />
    );
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={t('loans.form.saveDraft')}
        style={styles.button}
        {...getButtonProps('saveDraft')}
      />
      <Button
        kind="main"
        label={t('loans.form.submit')}
        style={styles.button}
        {...getButtonProps('submit')}
      />
    </View>
  );

  return (
    <FormLayout
      form={form}
      title={t('loans.form.title')}
      subtitle={campaign?.texts[language].title}
      buttons={buttons}
    >
      <ScrollContent>
        <LoanInputs limits={getLoanLimits(campaign)} />
        {renderEstimate()}
        <TextField
          name="purpose"
          label={t('loans.purpose')}
          hint={t('loans.form.purposeHint')}
          multiline
        />
        <LinkedFieldsField fields={fields} />
        <PreviewAction campaignId={campaign?.id ?? null} fieldIds={validFieldIds} />
        <NationalIdField maskedStoredId={draft?.nationalId} />
        <ConsentField text={config.consentText[language]} />
        <Note icon="lock-outline" text={t('loans.form.isFinal')} />
      </ScrollContent>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
