import { Text } from '@mantine/core';

/** Text that a user typed, with its line breaks and its writing direction. */
export function UserText({ children }: { children: string }) {
  return (
    <Text dir="auto" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {children}
    </Text>
  );
}
