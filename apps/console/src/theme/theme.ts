import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';
import { PALETTE, RADII } from '@tallywalk/core';
import kebabCase from 'lodash/kebabCase.js';
import mapKeys from 'lodash/mapKeys.js';
import type { ConsoleI18n } from '../hooks/useI18n';

/** Mantine takes backgrounds from the low shades, and text and fills from the high ones. */
function createShades(tint: string, colour: string, hoverColour = colour): MantineColorsTuple {
  return [tint, tint, tint, tint, colour, colour, colour, hoverColour, hoverColour, colour];
}

const FONT_FAMILY = "'Montserrat Variable', system-ui, sans-serif";

/** The listbox scrolls itself. A scroll area inside it would be a region that no key can focus. */
const LIST_INPUT_THEME = {
  defaultProps: { withScrollArea: false },
  styles: { options: { maxHeight: '13.75rem', overflowY: 'auto' } },
};

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  black: PALETTE.text,
  primaryColor: 'blue',
  colors: {
    blue: createShades(PALETTE.primaryTint, PALETTE.primary, PALETTE.primaryDark),
    green: createShades(PALETTE.successTint, PALETTE.success),
    orange: createShades(PALETTE.warningTint, PALETTE.warning),
    red: createShades(PALETTE.errorTint, PALETTE.error),
  },
  fontSizes: { xs: '0.75rem', sm: '0.8125rem', md: '0.875rem', lg: '1rem', xl: '1.25rem' },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '1.5rem', lineHeight: '1.25' },
      h2: { fontSize: '1rem', lineHeight: '1.4' },
      h3: { fontSize: '0.875rem', lineHeight: '1.4' },
    },
  },
  radius: { sm: `${RADII.chip}px`, md: `${RADII.control}px` },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { size: 44, variant: 'subtle' } },
    Autocomplete: LIST_INPUT_THEME,
    Button: { defaultProps: { size: 'md' } },
    Checkbox: { defaultProps: { radius: 4 } },
    // With `keepMounted: false`, an input would lack `aria-expanded` and `aria-controls` as it opens.
    Combobox: { defaultProps: { shadow: 'md' } },
    // A listbox may contain only options.
    ComboboxEmpty: { defaultProps: { role: 'option', 'aria-disabled': true } },
    Fieldset: { defaultProps: { mx: 0, miw: 0, p: 'sm', pt: 4 } },
    Input: { defaultProps: { size: 'md' } },
    InputWrapper: { defaultProps: { size: 'md' } },
    Menu: {
      defaultProps: { shadow: 'md', position: 'bottom-end', withInitialFocusPlaceholder: false },
      styles: { item: { minHeight: 44 } },
    },
    Modal: { defaultProps: { centered: true, padding: 'lg', closeButtonProps: { size: 44 } } },
    // Its default, a header element, would be the page's second banner landmark.
    ModalHeader: { defaultProps: { component: 'div' } },
    MultiSelect: LIST_INPUT_THEME,
    Select: LIST_INPUT_THEME,
  },
});

/** Words the controls that Mantine adds by itself. */
export function createLabelTheme({ t }: ConsoleI18n) {
  return createTheme({
    components: {
      CloseButton: { defaultProps: { 'aria-label': t('console.actions.close') } },
      PasswordInput: {
        defaultProps: {
          visibilityToggleButtonProps: {
            'aria-label': t('console.actions.togglePasswordVisibility'),
          },
        },
      },
    },
  });
}

/** Exposes each palette token as `--colour-<token>`, and maps Mantine's greys onto the palette. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: mapKeys(PALETTE, (_colour, token) => `--colour-${kebabCase(token)}`),
  light: {
    '--mantine-color-dimmed': PALETTE.mutedText,
    '--mantine-color-placeholder': PALETTE.mutedText,
    '--mantine-color-default-border': PALETTE.controlBorder,
    '--mantine-color-default-hover': PALETTE.card,
    '--mantine-color-gray-3': PALETTE.border,
    '--mantine-color-gray-4': PALETTE.controlBorder,
    '--mantine-color-gray-6': PALETTE.mutedText,
  },
  dark: {},
});
