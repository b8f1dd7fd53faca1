import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import type { Translate } from '../i18n';
import { getMatchKey } from '../setup/matchKeys';
import type { User } from './userSchemas';

export type LabelledUser = Pick<User, 'id' | 'name' | 'role'> &
  Partial<Pick<User, 'email' | 'username'>>;

const SHORT_ID_LENGTH = 4;

// In order of preference. A qualifier is empty where the user has none or the reader may not see it.
const QUALIFIER_GETTERS: ((user: LabelledUser, t: Translate) => string)[] = [
  (user) => user.email ?? '',
  (user) => user.username ?? '',
  (user, t) => t(`common.roles.${user.role}`),
  (user) => `#${user.id.slice(-SHORT_ID_LENGTH).toUpperCase()}`,
];

function labelSameNameUsers(t: Translate, users: LabelledUser[]): [id: string, label: string][] {
  if (users.length === 1) return users.map(({ id, name }) => [id, name]);
  const listQualifiers = (user: LabelledUser) => QUALIFIER_GETTERS.map((getter) => getter(user, t));
  const userCountByQualifier = countBy(users.flatMap(listQualifiers));
  return users.map((user) => {
    const qualifier = listQualifiers(user).find((text) => text && userCountByQualifier[text] === 1);
    return [user.id, `${user.name} (${qualifier ?? user.id})`];
  });
}

/**
 * Maps each user's id to their name. A name that several of `users` share is followed by the first
 * of the e-mail address, the username, the role and the end of the id that is unique among them.
 */
export function getUserLabels(t: Translate, users: readonly LabelledUser[]): Map<string, string> {
  const groups = Object.values(groupBy(users, (user) => getMatchKey(user.name)));
  return new Map(groups.flatMap((group) => labelSameNameUsers(t, group)));
}

/** Like `getUserLabels`, for a reader who may not see e-mail addresses or usernames. */
export function getPublicUserLabels(
  t: Translate,
  users: readonly LabelledUser[],
): Map<string, string> {
  return getUserLabels(
    t,
    users.map(({ id, name, role }) => ({ id, name, role })),
  );
}
