import { Alert, List, Text } from '@mantine/core';

function focusNotice(element: HTMLElement | null) {
  element?.focus({ preventScroll: true });
  element?.scrollIntoView({ block: 'center' });
}

/** Explains a save that was refused as stale. It takes the focus, since the form can be long. */
export function MergeNotice({ conflicts }: { conflicts: string[] | null }) {
  if (!conflicts) return null;
  return (
    <Alert ref={focusNotice} tabIndex={-1} color="orange" p="sm">
      <Text fw={600}>Not saved yet. Somebody else has just changed this.</Text>
      <Text>The form now has their changes as well as yours. Check it, then save again.</Text>
      {conflicts.length > 0 && (
        <>
          <Text mt="xs">
            Where you both changed the same thing, yours will replace theirs. They saved:
          </Text>
          <List spacing={4} mt={4}>
            {conflicts.map((conflict, index) => (
              <List.Item key={index}>{conflict}</List.Item>
            ))}
          </List>
        </>
      )}
    </Alert>
  );
}
