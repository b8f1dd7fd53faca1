import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/format';

export const format: Translation<typeof english.format> = {
  groupSeparator: '\u00A0',
  list: '{{others}} y {{last}}',
};
