import { Alert, Link, Typography } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { Panel } from '../../ui/panel';
import { RecordSeasons, type RecordSeasonsProps } from './record-seasons';

export function RecordPanel({ record, presentShapeGroups }: RecordSeasonsProps) {
  const t = useText();
  const language = useLanguage();
  const { formatArea, formatDate } = useFormats();
  const { name, areaHa, irrigated } = record.field;
  const summaryParts = [
    formatArea(areaHa),
    t(irrigated ? 'loans.irrigated' : 'loans.rainFed'),
    t('review.frozenOn', { date: formatDate(record.asOf) }),
  ];

  return (
    <Panel title={name}>
      <div>
        <Typography>{summaryParts.join(' · ')}</Typography>
        <Typography variant="caption" color="textSecondary">
          {t('record.disclaimer')}
        </Typography>
      </div>
      {record.isReadingImagery && <Alert severity="warning">{t('record.readingImagery')}</Alert>}
      <RecordSeasons record={record} presentShapeGroups={presentShapeGroups} />
      <Typography variant="caption" color="textSecondary">
        {record.imageryCredit[language]} ·{' '}
        <Link href={record.weatherCreditUrl} target="_blank" color="inherit">
          {t('record.weatherCredit')}
        </Link>
      </Typography>
    </Panel>
  );
}
