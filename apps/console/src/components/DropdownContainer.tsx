import { MantineThemeProvider } from '@mantine/core';
import { type ReactNode, useId, useMemo } from 'react';

/**
 * Renders the lists, menus and popovers of `children` after them. At the end of the body, Mantine's
 * default, they would be outside every landmark, and hidden from screen readers by a modal dialog.
 */
export function DropdownContainer({ children }: { children: ReactNode }) {
  const id = useId();
  const theme = useMemo(
    () => ({ components: { Popover: { defaultProps: { portalProps: { target: `#${id}` } } } } }),
    [id],
  );
  return (
    <>
      <MantineThemeProvider theme={theme}>{children}</MantineThemeProvider>
      <div id={id} data-print="hidden" />
    </>
  );
}
