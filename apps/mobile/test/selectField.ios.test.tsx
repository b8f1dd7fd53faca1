import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { OverlayHost } from '../src/components/dialogs/Overlay';
import { SelectField } from '../src/components/fields/SelectField';

const OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
];

function PriorityField() {
  const [value, setValue] = useState(null);
  return <SelectField label="Priority" options={OPTIONS} value={value} onChange={setValue} />;
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (typeof parent.type === 'string' && !!parent.props.accessible) || hasAccessibleAncestor(parent)
  );
}

// iOS merges the descendants of an accessible view into one element.
test('VoiceOver reaches each option separately, and selects one', async () => {
  render(<PriorityField />, { wrapper: OverlayHost });
  fireEvent.press(await screen.findByRole('button', { name: 'Priority, Choose' }));
  const options = await screen.findAllByRole('radio');
  expect(options.map(hasAccessibleAncestor)).toEqual([false, false]);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'High' }));
  expect(await screen.findByRole('button', { name: 'Priority, High' })).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});
