import { Button, type ButtonProps } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { Icon } from '../../../components/Icon';

interface AddButtonProps extends Pick<ButtonProps, 'mt'> {
  variant?: 'outline';
  onClick: () => void;
  children: string;
}

export function AddButton(props: AddButtonProps) {
  return <Button leftSection={<Icon path={mdiPlus} />} {...props} />;
}
