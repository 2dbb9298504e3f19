import type { ReactNode } from 'react';

import { Header } from '../ui/Header';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

interface LayoutProps {
  /** The buttons of the footer. */
  actions?: ReactNode;
  children: ReactNode;
}

function BackupLayout({ title, actions, children }: LayoutProps & { title: string }) {
  return (
    <Screen header={<Header title={title} />} footer={actions && <ScreenFooter>{actions}</ScreenFooter>}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

export function ExportLayout(props: LayoutProps) {
  return <BackupLayout title="Export backup" {...props} />;
}

export function RestoreLayout(props: LayoutProps) {
  return <BackupLayout title="Restore backup" {...props} />;
}
