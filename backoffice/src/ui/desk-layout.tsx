import { Layout, type LayoutProps } from 'react-admin';

import { DocumentHead } from './document-head';

export function DeskLayout({ children }: LayoutProps) {
  return (
    <Layout appBarAlwaysOn>
      <DocumentHead />
      {children}
    </Layout>
  );
}
