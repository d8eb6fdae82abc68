import type { LoanLimits } from '@farm/core/campaigns/campaign-limits';
import { repaymentPlanSchema } from '@farm/core/loans/repayment';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { ChoiceField } from '../../ui/form/choice-field';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { useLimitTexts } from '../campaigns/use-limit-texts';

/** The inputs that the repayment depends on. */
export function LoanInputs({ limits }: { limits: LoanLimits }) {
  const { t } = useTranslation();
  const { formatLira, formatShortLira } = useFormats();
  const { amountRange, termRange } = useLimitTexts(limits);
  const planOptions = repaymentPlanSchema.options.map((plan) => ({
    value: plan,
    label: t(`loans.plans.${plan}`),
  }));

  return (
    <>
      <NumberField
        name="amount"
        label={t('loans.form.amount')}
        hint={amountRange}
        formatValue={formatLira}
        errorParams={{
          min: formatShortLira(limits.minAmount),
          max: formatShortLira(limits.maxAmount),
        }}
      />
      <TextField
        name="termMonths"
        label={t('loans.form.termMonths')}
        hint={termRange}
        inputMode="numeric"
        returnKeyType="done"
        errorParams={{ min: limits.minTermMonths, max: limits.maxTermMonths }}
      />
      <ChoiceField name="repaymentPlan" label={t('loans.plan')} options={planOptions} />
    </>
  );
}
