import { Box } from '@mantine/core';

/** Repeats a percentage that is written beside it, so it is hidden from screen readers. */
export function ScoreBar({ percent, colour = 'blue' }: { percent: number; colour?: string }) {
  return (
    <Box h={6} w="100%" bg="var(--colour-border)" bdrs={3} aria-hidden>
      <Box h="100%" w={`${percent}%`} bg={colour} bdrs={3} />
    </Box>
  );
}
