import { View } from 'react-native';

import { ReportFrame, type ReportStepProps } from './ReportFrame';
import { ReportPreview } from './ReportPreview';
import type { Progress } from '../../lib/tasks/taskContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function PrintingStep({ report, store, progress }: ReportStepProps & { progress: Progress }) {
  return (
    <ReportFrame report={report}>
      <ScreenScrollView>
        <ReportPreview report={report} />
        <View className="items-center px-4">
          <EmptyState title="Making your report" message="Keep Benchnote open until it’s done." />
          <ProgressBar {...progress} />
        </View>
        {/* Not in the footer, where the second tap of a double tap on Create PDF would press it. */}
        <Button
          label="Cancel"
          variant="outline"
          className="mt-3 min-w-[180px] self-center"
          onPress={store.returnToOptions}
        />
      </ScreenScrollView>
    </ReportFrame>
  );
}
