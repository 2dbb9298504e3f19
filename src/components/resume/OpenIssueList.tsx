import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { useState } from 'react';
import { View } from 'react-native';

import { toggleIssueStatus } from '../../domain/issues';
import type { Issue } from '../../domain/records';
import type { OpenIssue } from '../../domain/resume';
import { getLocalStartTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/CheckCircle';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const PAGE_SIZE = 10;

export function OpenIssueList({ openIssues, isReadOnly }: { openIssues: OpenIssue[]; isReadOnly: boolean }) {
  const { services, sessionActions, toastStore } = useStores();
  const { formatDate } = useDateFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const resolveIssue = useSingleTap((issue: Issue) => {
    services.system.playHaptic('selection');
    toastStore.showSuccess(
      'Issue resolved',
      sessionActions.saveIssue(toggleIssueStatus(issue, services.getCurrentTime())),
    );
  });

  if (openIssues.length === 0) return null;
  return (
    <Section title="Open issues">
      {openIssues.slice(0, visibleCount).map(({ issue, session }) => (
        <View
          key={issue.id}
          className="min-h-[52px] flex-row items-center gap-0.5 rounded-card bg-issue-tint pl-1 pr-3.5"
        >
          {isReadOnly ? (
            <View className="w-11 items-center">
              <Icon icon={Alert02Icon} size={22} color="issue" />
            </View>
          ) : (
            <Checkbox
              label={`Resolve: ${issue.text}`}
              color="issue"
              isChecked={false}
              onPress={() => resolveIssue(issue)}
            />
          )}
          <Text className="flex-1 py-3 pr-2">{issue.text}</Text>
          <Text variant="meta" color="secondary" className="max-w-[30%] text-right">
            {formatDate(getLocalStartTime(session))}
          </Text>
        </View>
      ))}
      {openIssues.length > visibleCount && (
        <Button
          label={`Show more (${openIssues.length - visibleCount})`}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
