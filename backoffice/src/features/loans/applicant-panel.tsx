import type { StaffApplication } from '@farm/core/loans/staff-schemas';
import { Divider, Typography } from '@mui/material';

import { useText } from '../../i18n/use-text';
import { Fact, Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';
import { NationalId } from './national-id';

export function ApplicantPanel({ application }: { application: StaffApplication }) {
  const t = useText();
  const { displayName, phone, email, language } = application.applicant;
  const declared = application.submission.applicant;

  return (
    <Panel title={t('loans.applicant')}>
      <Facts>
        {displayName !== declared.displayName && (
          <Fact label={t('loans.currentName')}>{displayName}</Fact>
        )}
        {phone && <Fact label={t('loans.phone')}>{phone}</Fact>}
        {email && <Fact label={t('auth.email')}>{email}</Fact>}
        <Fact label={t('loans.language')}>{t(`ui.languages.${language}`)}</Fact>
      </Facts>
      <Divider />
      <Typography component="h3" sx={{ fontWeight: 'fontWeightBold' }}>
        {t('loans.declared')}
      </Typography>
      <Facts>
        <Fact label={t('loans.name')}>{declared.displayName}</Fact>
        {declared.region && <Fact label={t('loans.region')}>{declared.region}</Fact>}
        <Fact label={t('loans.bankCustomer')}>
          {t(declared.declaredBankCustomer ? 'ui.yes' : 'ui.no')}
        </Fact>
        <Fact label={t('loans.nationalId')} isWide>
          <NationalId applicationId={application.id} maskedId={application.declaredNationalId} />
        </Fact>
      </Facts>
    </Panel>
  );
}
