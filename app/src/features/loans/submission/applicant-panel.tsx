import type { Submission } from '@farm/core/loans/schemas';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../i18n/use-formats';
import { Fact } from '../../../ui/fact';
import { Note } from '../../../ui/note';
import { Panel } from '../../../ui/panel';
import { formatContact } from '../../auth/format-contact';

export function ApplicantPanel({ submission }: { submission: Submission }) {
  const { applicant, points, tier, terms } = submission;
  const { displayName, phone, email, region, declaredBankCustomer } = applicant;
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormats();

  return (
    <Panel title={displayName}>
      {phone !== null && <Fact label={t('profile.contact.phone')} value={formatContact(phone)} />}
      {email !== null && <Fact label={t('profile.contact.email')} value={email} />}
      {region !== '' && <Fact label={t('profile.region')} value={region} />}
      <Fact
        label={t('profile.customer.yes')}
        value={t(declaredBankCustomer ? 'ui.yes' : 'ui.no')}
      />
      <Fact
        label={t('score.title')}
        value={`${formatNumber(points)} · ${t(`score.tiers.${tier}`)}`}
      />
      {terms && terms.monthlyRatePct !== null && (
        <Fact label={t('campaigns.monthlyRate')} value={formatPercent(terms.monthlyRatePct)} />
      )}
      <Note icon="file-document-outline" text={t('loans.submission.formAnswers')} />
    </Panel>
  );
}
