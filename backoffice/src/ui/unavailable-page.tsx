import { Button, Stack, Typography } from '@mui/material';
import { Title } from 'react-admin';
import { Link } from 'react-router';

import { useText } from '../i18n/use-text';

export function NotFoundPage() {
  return <UnavailablePage cause="notFound" />;
}

export function AccessDeniedPage() {
  return <UnavailablePage cause="accessDenied" />;
}

function UnavailablePage({ cause }: { cause: 'notFound' | 'accessDenied' }) {
  const t = useText();
  return (
    <Stack spacing={2} sx={{ pt: 3, alignItems: 'start' }}>
      <Title title={t('ui.backOffice')} />
      <Typography variant="h4" component="h1">
        {t(`ui.${cause}.title`)}
      </Typography>
      <Typography color="textSecondary">{t(`ui.${cause}.hint`)}</Typography>
      <Button variant="contained" component={Link} to="/">
        {t('ui.goToStart')}
      </Button>
    </Stack>
  );
}
