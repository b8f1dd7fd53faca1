import { Button } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import { Link } from 'react-router';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';

export function ImportLink({ to }: { to: string }) {
  const { t } = useI18n();
  return (
    <Button component={Link} to={to} variant="outline" leftSection={<Icon path={mdiTrayArrowUp} />}>
      {t('console.importing.link')}
    </Button>
  );
}
