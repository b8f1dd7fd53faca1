import { Button } from '@mantine/core';
import { mdiPrinterOutline } from '@mdi/js';
import { Icon } from './Icon';

export function PrintButton() {
  return (
    <Button
      variant="outline"
      leftSection={<Icon path={mdiPrinterOutline} />}
      onClick={() => window.print()}
    >
      Print
    </Button>
  );
}
