import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { AppText, SelectField, TextField } from '../src/components';
import { PinnedBarTheme, ThemeProvider } from '../src/theme';

const SYSTEM_FONT_SCALE = 2;

/** A model of Android 14's curve: small sizes double, and larger ones grow by less. */
function applySystemScale(size) {
  if (Platform.OS === 'ios') return size * SYSTEM_FONT_SCALE;
  return Math.min(size * SYSTEM_FONT_SCALE, size + 12);
}

/** React Native converts the font size and the line height separately (TextAttributeProps.kt). */
function getDrawnSize({ props }, property) {
  const size = StyleSheet.flatten(props.style)[property];
  return props.allowFontScaling === false ? size : applySystemScale(size);
}

function renderLargeText(children) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: SYSTEM_FONT_SCALE } });
  render(<ThemeProvider>{children}</ThemeProvider>);
}

test.each([
  ['body text at 200%', <AppText>Text</AppText>, [30, 42]],
  ['the score at its limit of 150%', <AppText variant="metric">Text</AppText>, [39, 48]],
  [
    'text in a bar at its limit of 125%',
    <PinnedBarTheme>
      <AppText variant="title">Text</AppText>
    </PinnedBarTheme>,
    [25, 31.25],
  ],
])('draws %s, with its line height in proportion', (_title, element, expectedSizes) => {
  renderLargeText(element);
  const text = screen.getByText('Text');
  expect([getDrawnSize(text, 'fontSize'), getDrawnSize(text, 'lineHeight')]).toEqual(expectedSizes);
});

test('draws the values of a text field and of a dropdown at 200%', async () => {
  renderLargeText(
    <>
      <TextField label="Title" />
      <SelectField
        label="Site"
        options={[{ value: 'site', label: 'Clinic' }]}
        value="site"
        onChange={jest.fn()}
      />
    </>,
  );
  expect(getDrawnSize(await screen.findByText('Clinic'), 'fontSize')).toBe(32);
  expect(getDrawnSize(screen.getByLabelText('Title'), 'fontSize')).toBe(32);
});
