import { useNavigation } from '@react-navigation/native';

import { describeEntry } from '@/app/shared/history/describeEntry';
import { EntryRow } from '@/app/shared/history/EntryRow';
import { formatStatusName } from '@/app/shared/history/formatStatusName';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { EntryLine } from '@/domain/history/foldTimeline';

type Props = { line: EntryLine; linksToCrab: boolean };

export function TimelineEntryRow({ line: { entry, isInRun }, linksToCrab }: Props) {
  const navigation = useNavigation();
  const { statuses } = useFarm();
  const { type, issueId, crabId } = entry;

  function getPressHandler() {
    if (issueId) return () => navigation.navigate('IssueDetail', { issueId });
    if (linksToCrab && crabId && (type === 'stock' || type === 'remove')) {
      return () => navigation.navigate('CrabRecord', { crabId });
    }
    return undefined;
  }

  return (
    <EntryRow
      entry={entry}
      description={describeEntry(entry, (id) => formatStatusName(findById(statuses, id)))}
      iconColor={type === 'status' ? findById(statuses, entry.statusId)?.colour : undefined}
      isIndented={isInRun}
      onPress={getPressHandler()}
    />
  );
}
