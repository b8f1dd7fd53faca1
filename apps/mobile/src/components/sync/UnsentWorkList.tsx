import { UNSENT_WORK_STRINGS } from '../../constants/strings/unsentWork';
import { WORK_ORDER_DRAFT_STRINGS } from '../../constants/strings/workOrderDrafts';
import type { UnsentWork } from '../../store/syncState';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

const MAX_ROW_COUNT = 20;

export function UnsentWorkList({ entries }: Pick<UnsentWork, 'entries'>) {
  const hiddenCount = entries.length - MAX_ROW_COUNT;
  return (
    <>
      {entries.slice(0, MAX_ROW_COUNT).map(({ id, name, type }) => (
        <ListRow
          key={`${type}/${id}`}
          title={name || WORK_ORDER_DRAFT_STRINGS.untitled}
          subtitle={UNSENT_WORK_STRINGS.types[type]}
        />
      ))}
      {hiddenCount > 0 && <AppText>{UNSENT_WORK_STRINGS.formatMoreCount(hiddenCount)}</AppText>}
    </>
  );
}
