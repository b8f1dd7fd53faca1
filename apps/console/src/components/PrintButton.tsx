import { Button } from '@mantine/core';
import { useDidUpdate, useHotkeys } from '@mantine/hooks';
import { mdiPrinterOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { flushSync } from 'react-dom';
import { useLocation } from 'react-router';
import { getErrorMessage } from '../api/errorMessages';
import { useI18n } from '../hooks/useI18n';
import { MAX_PRINTED_ROW_COUNT } from '../hooks/usePrintedRows';
import { Icon } from './Icon';
import { showWarning } from './notifications';

interface PrintButtonProps<Data> {
  /** Loads what the printout has and the screen doesn't. */
  loadData: () => Promise<Data>;
  /** State that this sets is rendered before the browser lays out the pages. */
  onLoaded?: (data: Data) => void;
  isDisabled?: boolean;
}

export function PrintButton<Data>({ loadData, onLoaded, isDisabled }: PrintButtonProps<Data>) {
  const { t } = useI18n();
  const load = useMutation({ mutationFn: loadData, gcTime: 0 });
  // A change of filter abandons the print, whose data would not match its heading.
  useDidUpdate(load.reset, [useLocation().search]);

  function printPage() {
    if (isDisabled || load.isPending) return;
    load.mutate(undefined, {
      onSuccess: (data) => {
        flushSync(() => onLoaded?.(data));
        window.print();
      },
      onError: (error) => {
        const reason = getErrorMessage(t, error, {
          too_many_rows: t('console.printing.tooManyRows', { maxCount: MAX_PRINTED_ROW_COUNT }),
        });
        showWarning(t('console.printing.failed', { reason }));
      },
    });
  }
  // The browser's own print command cannot wait for data.
  useHotkeys([['mod+P', printPage]], []);

  return (
    <Button
      variant="outline"
      leftSection={<Icon path={mdiPrinterOutline} />}
      loading={load.isPending}
      disabled={isDisabled}
      onClick={printPage}
    >
      {t('console.printing.print')}
    </Button>
  );
}
