import { campaignLabels } from '@farm/core/campaigns/campaign-labels';
import { getMonthlyRatePct, getPublishedPhase } from '@farm/core/campaigns/campaign-rules';
import AgricultureIcon from '@mui/icons-material/Agriculture';
import CalendarMonthIcon from '@mui/icons-material/CalendarMonthOutlined';
import CreditCardIcon from '@mui/icons-material/CreditCard';
import ScheduleIcon from '@mui/icons-material/Schedule';
import StarIcon from '@mui/icons-material/Star';
import { Card, Chip, Stack, Typography } from '@mui/material';

import { createFormats } from '../../i18n/formats';
import { useFormats } from '../../i18n/use-formats';
import { useToday } from '../../ui/use-today';
import type { PreviewProps } from './preview-schema';

const KIND_ICONS = {
  loan: <AgricultureIcon fontSize="large" />,
  inputCard: <CreditCardIcon fontSize="large" />,
};

export function PreviewCard({ campaign, language }: PreviewProps) {
  const { formatDate } = createFormats(language, useFormats().timeZone);
  const today = useToday();
  const { validFrom, validTo } = campaign;
  const { title, summary } = campaign.texts[language];
  const hasDates = validFrom !== null && validTo !== null;
  const isComingSoon =
    hasDates && getPublishedPhase({ validFrom, validTo }, today) === 'comingSoon';

  return (
    <Card>
      <CardHeader campaign={campaign} language={language} />
      <Stack spacing={1} sx={{ p: 2 }}>
        <Typography variant="h5" component="p">
          {title}
        </Typography>
        <Typography>{summary}</Typography>
        <Stack direction="row" spacing={1}>
          {campaign.appOnly && (
            <Chip size="small" icon={<StarIcon />} label={campaignLabels.privilege[language]} />
          )}
          {isComingSoon && (
            <Chip
              size="small"
              icon={<ScheduleIcon />}
              label={campaignLabels.comingSoon[language]}
            />
          )}
        </Stack>
        {hasDates && (
          <Typography variant="caption" color="textSecondary" sx={{ display: 'flex', gap: 1 }}>
            <CalendarMonthIcon fontSize="small" />
            {formatDate(validFrom)} – {formatDate(validTo)}
          </Typography>
        )}
      </Stack>
    </Card>
  );
}

function CardHeader({ campaign, language }: PreviewProps) {
  const { formatPercent } = createFormats(language, useFormats().timeZone);
  const ratePct = getMonthlyRatePct(campaign, campaign.minTier);
  return (
    <Stack
      direction="row"
      spacing={1.5}
      sx={{
        alignItems: 'center',
        px: 2,
        py: 1,
        bgcolor: 'secondary.main',
        color: 'secondary.contrastText',
      }}
    >
      {KIND_ICONS[campaign.kind]}
      <Typography sx={{ flex: 1, fontWeight: 600 }}>
        {campaignLabels.kinds[campaign.kind][language]}
      </Typography>
      {ratePct !== null && (
        <Stack sx={{ alignItems: 'end' }}>
          <Typography variant="h4" component="p">
            {formatPercent(ratePct)}
          </Typography>
          <Typography variant="caption">{campaignLabels.monthlyRate[language]}</Typography>
        </Stack>
      )}
    </Stack>
  );
}
