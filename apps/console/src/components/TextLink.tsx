import { Anchor, type AnchorProps } from '@mantine/core';
import { Link, type LinkProps } from 'react-router';

export function TextLink(
  props: AnchorProps & Pick<LinkProps, 'to' | 'state' | 'children' | 'aria-label' | 'title'>,
) {
  return <Anchor component={Link} inherit fw={600} {...props} />;
}
