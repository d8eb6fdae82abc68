import { useMediaQuery } from '@mui/material';
import { AppBar, Layout, type LayoutProps, UserMenu } from 'react-admin';

import { DocumentHead } from './document-head';

export function DeskLayout({ children }: LayoutProps) {
  return (
    <Layout appBar={DeskAppBar} appBarAlwaysOn>
      <DocumentHead />
      {children}
    </Layout>
  );
}

function DeskAppBar() {
  // From this width the button shows the member's name, which a label would hide from voice control.
  const showsName = useMediaQuery((theme) => theme.breakpoints.up('sm'));
  return <AppBar alwaysOn userMenu={<UserMenu label={showsName ? '' : undefined} />} />;
}
