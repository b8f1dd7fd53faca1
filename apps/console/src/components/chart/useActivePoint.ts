import { useMediaQuery } from '@mantine/hooks';
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import { type MouseEvent, type SVGProps, useState } from 'react';

const INDEX_STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Tracks the point nearest the pointer, or the one reached with the arrow keys. `getX` gives pixels. */
export function useActivePoint<Point>(
  points: Point[],
  getX: (point: Point) => number,
  onSelect: (point: Point) => void,
) {
  const [activeIndex, setActiveIndex] = useState(-1);
  // Without hover, a tap is the only way to read a point's values, so it must not select it.
  const canHover = useMediaQuery('(hover: hover)');
  const activePoint = points[activeIndex];

  function findNearestEntry({ clientX, currentTarget }: MouseEvent) {
    const pointerX = clientX - currentTarget.getBoundingClientRect().left;
    return minBy([...points.entries()], ([, point]) => Math.abs(getX(point) - pointerX));
  }

  function activateNearestPoint(event: MouseEvent) {
    setActiveIndex(findNearestEntry(event)?.[0] ?? -1);
  }

  const eventHandlers: SVGProps<SVGSVGElement> = {
    onPointerDown: activateNearestPoint,
    onPointerMove: activateNearestPoint,
    onPointerLeave: ({ pointerType }) => pointerType === 'mouse' && setActiveIndex(-1),
    onFocus: () => setActiveIndex((index) => Math.max(index, 0)),
    onBlur: () => setActiveIndex(-1),
    onClick(event) {
      const entry = findNearestEntry(event);
      if (entry && canHover) onSelect(entry[1]);
    },
    onKeyDown({ key }) {
      const step = INDEX_STEP_BY_KEY[key];
      if (step) setActiveIndex(clamp(activeIndex + step, 0, points.length - 1));
      if (key === 'Escape') setActiveIndex(-1);
      if (key === 'Enter' && activePoint) onSelect(activePoint);
    },
  };
  return { activePoint, eventHandlers };
}
