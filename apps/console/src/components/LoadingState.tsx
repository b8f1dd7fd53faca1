import { Center, Loader, VisuallyHidden } from '@mantine/core';

export function LoadingState({ height = 200 }: { height?: number | string }) {
  return (
    <Center h={height} role="status">
      <Loader />
      <VisuallyHidden>Loading</VisuallyHidden>
    </Center>
  );
}
