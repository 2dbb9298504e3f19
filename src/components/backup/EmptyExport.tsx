import { StackActions, useNavigation } from '@react-navigation/native';

import { ExportLayout } from './BackupLayout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyExport() {
  const navigation = useNavigation();
  return (
    <ExportLayout>
      <EmptyState
        illustration="backup"
        title="Nothing to back up yet"
        message="Once you have a project, you can keep a copy of it here, photos included."
      >
        <Button label="New project" onPress={() => navigation.dispatch(StackActions.replace('NewProject'))} />
      </EmptyState>
    </ExportLayout>
  );
}
