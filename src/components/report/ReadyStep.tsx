import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import Pdf01Icon from '@hugeicons/core-free-icons/Pdf01Icon';
import Upload01Icon from '@hugeicons/core-free-icons/Upload01Icon';
import { View } from 'react-native';

import { ReportFrame, type ReportStepProps } from './ReportFrame';
import { ReportPreview } from './ReportPreview';
import { formatCount } from '../../domain/text';
import { useGoBack } from '../../hooks/useGoBack';
import { useSingleTap } from '../../hooks/useSingleTap';
import { formatByteCount } from '../../lib/format/formatByteCount';
import type { ReportOutput } from '../../lib/report/createReportFiles';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function ReadyStep({ report, store, output }: ReportStepProps & { output: ReportOutput }) {
  const { files, missingPhotoCount } = output;
  const goBack = useGoBack();
  const shareFile = useSingleTap(store.shareFile);

  return (
    <ReportFrame
      report={report}
      actions={
        <>
          <Button label="Change" variant="outline" className="flex-1" onPress={store.returnToOptions} />
          <Button label="Done" className="flex-1" onPress={goBack} />
        </>
      }
    >
      <ScreenScrollView>
        <ReportPreview report={report} />
        <View>
          <EmptyState
            title="Your report is ready"
            message={
              files.length === 1
                ? 'Tap the file to share, save or print it.'
                : `It’s a big one, so it comes in ${files.length} files. Tap each to share, save or print.`
            }
          />
          <ListGroup>
            {files.map((file) => (
              <ListRow
                key={file.uri}
                aria-label={`Share ${file.fileName}`}
                leading={<IconTile icon={Pdf01Icon} tone="accent" />}
                title={file.fileName}
                subtitle={`${formatCount(file.pageCount, 'page')} · ${formatByteCount(file.byteCount)}`}
                trailing={<Icon icon={Upload01Icon} size={20} color="accent" />}
                onPress={() => shareFile(file)}
              />
            ))}
          </ListGroup>
        </View>
        {missingPhotoCount > 0 && (
          <Banner
            icon={ImageNotFound01Icon}
            tone="issue"
            title={`${formatCount(missingPhotoCount, 'photo')} left out`}
            message="An empty frame marks each photo that is on your other device or couldn’t be opened."
          />
        )}
      </ScreenScrollView>
    </ReportFrame>
  );
}
