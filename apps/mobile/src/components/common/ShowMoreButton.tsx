import { useI18n } from '../../hooks';
import { Button, type ButtonProps } from './Button';

interface ShowMoreButtonProps extends Pick<ButtonProps, 'onPress' | 'trailingIcon'> {
  hiddenCount: number;
  pageSize: number;
  /** Tells a screen reader which list grows. */
  listTitle?: string;
}

export function ShowMoreButton({
  hiddenCount,
  pageSize,
  listTitle,
  ...props
}: ShowMoreButtonProps) {
  const { t } = useI18n();
  if (hiddenCount <= 0) return null;
  const label = t('phone.actions.showMore', { count: Math.min(hiddenCount, pageSize) });
  return (
    <Button
      {...props}
      variant="text"
      label={label}
      accessibilityLabel={listTitle && `${label}: ${listTitle}`}
    />
  );
}
