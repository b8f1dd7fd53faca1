import { Alert } from '@mantine/core';
import { mdiCancel } from '@mdi/js';
import type { Inspection } from '@tallywalk/core';
import { Icon } from '../../components/Icon';
import { UserText } from '../../components/UserText';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';

export function VoidNotice({ inspection }: { inspection: Inspection }) {
  const { t, formatFullTime } = useI18n();
  const { getUserName } = useNames();
  const { voidedAt, voidedById = '', voidedByName, voidReason } = inspection;
  if (!voidedAt) return null;
  const name = voidedByName ?? getUserName(voidedById);
  return (
    <Alert
      role="note"
      color="orange"
      icon={<Icon path={mdiCancel} />}
      title={t('common.voiding.byline', { name, time: formatFullTime(voidedAt) })}
    >
      <UserText>{t('common.voiding.reason', { reason: voidReason ?? '' })}</UserText>
      {t('common.voiding.effect')}
    </Alert>
  );
}
