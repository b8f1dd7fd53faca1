import { Button, type ButtonProps } from '@mantine/core';
import { type AppLinkTarget, getAppLinkPath, getAppSchemeUrl } from '@tallywalk/core';
import { useI18n } from '../../hooks/useI18n';

export function OpenAppButton({ target, ...buttonProps }: ButtonProps & { target: AppLinkTarget }) {
  const { t } = useI18n();
  const url = getAppSchemeUrl(window.location.origin, getAppLinkPath(target));
  return (
    <Button component="a" href={url} {...buttonProps}>
      {t('common.appLinks.open')}
    </Button>
  );
}
