import { AppBar, Box, Card, CssBaseline, Stack, Toolbar, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { LocalesMenuButton, ToggleThemeButton } from 'react-admin';

import { useText } from '../../i18n/use-text';
import { DocumentHead } from '../../ui/document-head';
import emblemUrl from '../../ui/emblem.svg';

/** The frame of the pages that need no sign-in. */
export function EntryPage({ title, children }: { title: string; children: ReactNode }) {
  const t = useText();
  return (
    <>
      <CssBaseline enableColorScheme />
      <DocumentHead />
      <AppBar position="static" color="secondary">
        <Toolbar sx={{ gap: 1 }}>
          <img src={emblemUrl} alt="" width={40} height={40} />
          <Typography component="p" sx={{ flexGrow: 1, typography: { xs: 'h6', sm: 'h5' } }}>
            {t('ui.productName')} · {t('ui.backOffice')}
          </Typography>
          <LocalesMenuButton />
          <ToggleThemeButton />
        </Toolbar>
      </AppBar>
      <Box component="main" sx={{ maxWidth: 520, mx: 'auto', px: 2, py: 5 }}>
        <Card>
          <Stack spacing={2} sx={{ p: 3 }}>
            <Typography variant="h4" component="h1">
              {title}
            </Typography>
            {children}
          </Stack>
        </Card>
      </Box>
    </>
  );
}
