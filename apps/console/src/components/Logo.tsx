import { Group, Text } from '@mantine/core';
import { LOGO } from '@tallywalk/core';

export function Logo({ size = 32 }: { size?: number }) {
  return (
    <Group gap={size / 4} wrap="nowrap">
      <svg
        viewBox={LOGO.viewBox}
        width={size}
        height={size}
        fill="none"
        stroke="currentColor"
        strokeLinecap="round"
        strokeLinejoin="round"
        aria-hidden
      >
        <path d={LOGO.tallyPath} strokeWidth={LOGO.tallyStrokeWidth} opacity={LOGO.tallyOpacity} />
        <path d={LOGO.checkPath} strokeWidth={LOGO.checkStrokeWidth} />
      </svg>
      <Text span fz={size * 0.625} fw={700}>
        Tallywalk
      </Text>
    </Group>
  );
}
