import { Notice } from '../../components';

export function FormError({ message }: { message: string | undefined }) {
  return message ? <Notice tone="error" icon="alert-circle-outline" message={message} /> : null;
}
