import type { ApplicationReview } from '@farm/core/loans/review-schemas';
import InfoOutlinedIcon from '@mui/icons-material/InfoOutlined';
import { Alert, Link as MuiLink, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { useText } from '../../i18n/use-text';
import { Term, TermList } from '../../ui/term-list';
import { listNoticeKinds, NOTICE_KINDS } from './field-notices';
import { RecordLink } from './record-link';

/** One row for each kind of flag or change, so that it stays short with many fields. */
export function NoticesPanel({ fields, sameNationalIdApplications }: ApplicationReview) {
  const t = useText();
  const notices = NOTICE_KINDS.map((kind) => ({
    kind,
    affectedFields: fields.filter((field) => listNoticeKinds(field).includes(kind)),
  })).filter(({ affectedFields }) => affectedFields.length > 0);
  if (notices.length === 0 && sameNationalIdApplications.length === 0) return null;

  return (
    <Alert
      role="region"
      aria-label={t('review.notices')}
      severity="warning"
      icon={<InfoOutlinedIcon />}
      slotProps={{ message: { sx: { flexGrow: 1 } } }}
    >
      <Stack
        direction="row"
        sx={{ flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1.5, mb: 0.5 }}
      >
        <Typography component="h2" sx={{ fontWeight: 'fontWeightBold' }}>
          {t('review.notices')}
        </Typography>
        <Typography variant="caption">{t('review.noticesHint')}</Typography>
      </Stack>
      <TermList>
        {sameNationalIdApplications.length > 0 && (
          <Notice title={t('review.sameNationalId')}>
            {sameNationalIdApplications.map(({ id, referenceNumber, status }) => (
              <MuiLink key={id} component={Link} to={`/applications/${id}/show`}>
                {referenceNumber} ({t(`loans.statuses.${status}`)})
              </MuiLink>
            ))}
          </Notice>
        )}
        {notices.map(({ kind, affectedFields }) => (
          <Notice key={kind} title={t(`review.noticeTitles.${kind}`)}>
            {affectedFields.map(({ record }) => (
              <RecordLink key={record.field.id} field={record.field} />
            ))}
          </Notice>
        ))}
      </TermList>
    </Alert>
  );
}

function Notice({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Term label={title}>
      <Stack direction="row" sx={{ flexWrap: 'wrap', columnGap: 2 }}>
        {children}
      </Stack>
    </Term>
  );
}
