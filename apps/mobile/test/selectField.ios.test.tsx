import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SelectField } from '../src/components/fields/SelectField';

const OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
];

function PriorityField() {
  const [value, setValue] = useState(null);
  return <SelectField label="Priority" options={OPTIONS} value={value} onChange={setValue} />;
}

test('VoiceOver steps through the options, and stops at the first and the last', async () => {
  render(<PriorityField />);
  const field = await screen.findByRole('adjustable', { name: 'Priority' });
  expect(field).toHaveAccessibilityValue({ text: 'Choose' });

  for (const [actionName, expectedText] of [
    ['increment', 'Low'],
    ['increment', 'High'],
    ['increment', 'High'],
    ['decrement', 'Low'],
    ['decrement', 'Low'],
  ]) {
    fireEvent(field, 'accessibilityAction', { nativeEvent: { actionName } });
    expect(field).toHaveAccessibilityValue({ text: expectedText });
  }
});
