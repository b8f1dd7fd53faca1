import { useI18n } from '../../hooks';
import type { UnsentWork } from '../../store/syncState';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

const MAX_ROW_COUNT = 20;

export function UnsentWorkList({ entries }: Pick<UnsentWork, 'entries'>) {
  const { t } = useI18n();
  const hiddenCount = entries.length - MAX_ROW_COUNT;
  return (
    <>
      {entries.slice(0, MAX_ROW_COUNT).map(({ id, name, type }) => (
        <ListRow
          key={`${type}/${id}`}
          title={name || t('phone.workOrderDrafts.untitled')}
          subtitle={t(`phone.unsentWork.types.${type}`)}
        />
      ))}
      {hiddenCount > 0 && (
        <AppText>{t('phone.unsentWork.hiddenCount', { count: hiddenCount })}</AppText>
      )}
    </>
  );
}
