import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { View } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { ResultRowLayout } from './ResultRowLayout';
import { Snippet } from './Snippet';
import { useContextLabel } from './useContextLabel';
import { useResultNavigation } from './useResultNavigation';
import { formatDuration } from '../../domain/duration';
import type { Issue, Photo, Session } from '../../domain/records';
import { formatCount, preventLineBreaks } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Entry, NextStepEntry, ProjectEntry } from '../../lib/search/searchIndex';
import { highlightMatches } from '../../lib/search/snippets';
import { PhotoImage } from '../photos/PhotoImage';
import { ProjectCover } from '../projects/ProjectCover';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const THUMBNAIL_CLASS = '-my-0.5 -ml-1 h-[52px] w-[52px] overflow-hidden rounded-photo';

interface RowProps<RowEntry> {
  entry: RowEntry;
  terms: readonly string[];
}

export function ProjectResultRow({ entry, terms }: RowProps<ProjectEntry>) {
  const { openProject } = useResultNavigation();
  const { formatDate } = useDateFormatter();
  const { record: project, sessionCount, context } = entry;
  return (
    <ResultRowLayout
      leading={<ProjectCover project={project} className={THUMBNAIL_CLASS} />}
      details={[
        project.status === 'archived' && 'Archived',
        sessionCount === 0 ? 'No sessions yet' : formatCount(sessionCount, 'session'),
        preventLineBreaks(formatDate(context.localTime)),
      ]}
      onPress={() => openProject(project.id)}
    >
      <HighlightedText variant="heading" segments={highlightMatches(project.title, terms)} />
    </ResultRowLayout>
  );
}

export function SessionResultRow({ entry, terms }: RowProps<Entry<Session>>) {
  const { openSession } = useResultNavigation();
  const contextLabel = useContextLabel(entry);
  const { id, notes, state, durationSec } = entry.record;
  return (
    <ResultRowLayout
      details={[
        contextLabel,
        state === 'draft' ? 'In progress' : durationSec > 0 && preventLineBreaks(formatDuration(durationSec)),
      ]}
      trailingIcon={null}
      onPress={() => openSession(id)}
    >
      {notes.trim() === '' ? <Text color="secondary">No notes</Text> : <Snippet text={notes} terms={terms} />}
    </ResultRowLayout>
  );
}

export function PhotoResultRow({ entry, terms }: RowProps<Entry<Photo>>) {
  const { openPhoto } = useResultNavigation();
  const contextLabel = useContextLabel(entry);
  const { record: photo, text: caption } = entry;
  return (
    <ResultRowLayout
      leading={
        <View className={THUMBNAIL_CLASS}>
          <PhotoImage photo={photo} />
        </View>
      }
      details={[contextLabel]}
      onPress={() => openPhoto(photo)}
    >
      {caption === '' ? <Text color="secondary">No caption</Text> : <Snippet text={caption} terms={terms} />}
    </ResultRowLayout>
  );
}

export function IssueResultRow({ entry, terms }: RowProps<Entry<Issue>>) {
  const { openSession } = useResultNavigation();
  const contextLabel = useContextLabel(entry);
  const isOpen = entry.record.status === 'open';
  return (
    <ResultRowLayout
      leading={<IconTile icon={isOpen ? Alert02Icon : Tick02Icon} tone={isOpen ? 'issue' : 'success'} />}
      details={[isOpen ? 'Open' : 'Resolved', contextLabel]}
      onPress={() => openSession(entry.record.sessionId)}
    >
      <Snippet text={entry.text} terms={terms} />
    </ResultRowLayout>
  );
}

export function NextStepResultRow({ entry, terms }: RowProps<NextStepEntry>) {
  const { openProject } = useResultNavigation();
  const contextLabel = useContextLabel(entry);
  const isDone = entry.record.done;
  return (
    <ResultRowLayout
      leading={<IconTile icon={isDone ? Tick02Icon : Flag02Icon} tone={isDone ? 'success' : 'accent'} />}
      details={[isDone && 'Done', contextLabel]}
      onPress={() => openProject(entry.context.project.id)}
    >
      <Snippet text={entry.text} terms={terms} />
    </ResultRowLayout>
  );
}
