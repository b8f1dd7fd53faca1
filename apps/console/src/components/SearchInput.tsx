import { TextInput, type TextInputProps } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { Icon } from './Icon';

interface SearchInputProps extends Pick<TextInputProps, 'flex' | 'w' | 'value'> {
  label: string;
  onChange: (text: string) => void;
}

export function SearchInput({ label, onChange, ...inputProps }: SearchInputProps) {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Icon path={mdiMagnify} />}
      onChange={(event) => onChange(event.currentTarget.value)}
      {...inputProps}
    />
  );
}
