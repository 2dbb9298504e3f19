import type { ReactNode } from 'react';

import type { Report } from '../../lib/report/report';
import type { ReportStore } from '../../store/reportStore';
import { Header } from '../ui/Header';
import { Screen, ScreenFooter } from '../ui/Screen';

export interface ReportStepProps {
  report: Report;
  store: ReportStore;
}

interface ReportFrameProps {
  report: Report;
  /** The footer's buttons. */
  actions?: ReactNode;
  children: ReactNode;
}

export function ReportFrame({ report, actions, children }: ReportFrameProps) {
  return (
    <Screen
      header={<Header title="Report" subtitle={report.project.title} />}
      footer={actions ? <ScreenFooter>{actions}</ScreenFooter> : null}
    >
      {children}
    </Screen>
  );
}
