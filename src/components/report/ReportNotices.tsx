import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { ReportFrame, type ReportStepProps } from './ReportFrame';
import { useProjectAccess } from '../../hooks/useProjectAccess';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import type { Report } from '../../lib/report/report';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

function ReportNotice({ report, ...props }: { report: Report } & ComponentProps<typeof EmptyState>) {
  return (
    <ReportFrame report={report}>
      <ScreenScrollView>
        <EmptyState illustration="report" {...props} />
      </ScreenScrollView>
    </ReportFrame>
  );
}

export function NoSessionsNotice({ report }: { report: Report }) {
  const navigation = useNavigation();
  const isWritable = useProjectAccess(report.project) === 'writable';
  return (
    <ReportNotice
      report={report}
      title="Nothing to report yet"
      message="Finish a session, and its notes and photos become the first page."
    >
      {isWritable && (
        <Button
          label="Add a past session"
          onPress={() => navigation.navigate('PastSession', { projectId: report.project.id })}
        />
      )}
    </ReportNotice>
  );
}

export function LockedNotice({ report }: { report: Report }) {
  const requirePro = useUpgradeGate();
  return (
    <ReportNotice
      report={report}
      title="Reports are part of Pro"
      message="Your subscription has ended. Your sessions and photos are all still here."
    >
      <Button label="Upgrade" onPress={() => requirePro('report')} />
    </ReportNotice>
  );
}

export function FailureNotice({ report, store, isDiskFull }: ReportStepProps & { isDiskFull: boolean }) {
  const requirePro = useUpgradeGate();
  return (
    <ReportNotice
      report={report}
      illustration="error"
      title="Couldn’t make the PDF"
      message={
        isDiskFull
          ? 'Your phone is out of space. Free some up, or choose smaller photos.'
          : 'Your journal is unchanged. Try again, or choose fewer sessions or smaller photos.'
      }
    >
      <Button label="Try again" onPress={() => requirePro('report', () => void store.createPdf(report))} />
      <Button label="Change the report" variant="text" isCompact onPress={store.returnToOptions} />
    </ReportNotice>
  );
}
