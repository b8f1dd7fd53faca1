import type { User } from '@tallywalk/core';
import { getLanguageOptionValue, getOptionLocale } from '../../../forms/languageOptions';

export function createUserValues(user: User | undefined) {
  return {
    name: user?.name ?? '',
    email: user?.email ?? '',
    /** `null` hides the field. */
    username: user?.username ?? null,
    role: user?.role ?? 'inspector',
    hasAllSites: user?.hasAllSites ?? true,
    siteIds: user?.siteIds ?? [],
    locale: getLanguageOptionValue(user),
    setsPassword: false,
    password: '',
    sendsInvitation: true,
  };
}

export type UserValues = ReturnType<typeof createUserValues>;

/** Returns what saving `values` does to the way in which `user` signs in. */
export function getSignInChanges(values: UserValues, user: User | undefined) {
  const email = values.email.trim().toLowerCase();
  // Also when an address is removed, because whoever read it may have chosen the password.
  const needsPassword = values.username !== null && !email && user?.hasEmail !== false;
  const hasNewAddress = email !== '' && email !== user?.email;
  return {
    needsPassword,
    setsPassword: needsPassword || values.setsPassword,
    replacesAddress: hasNewAddress && user?.hasEmail === true,
  };
}

export function buildUserBody(values: UserValues, base: User | undefined) {
  const { name, email, username, role, hasAllSites, siteIds } = values;
  const { setsPassword, replacesAddress } = getSignInChanges(values, base);
  return {
    name,
    email,
    username,
    role,
    hasAllSites,
    siteIds,
    locale: getOptionLocale(values.locale),
    active: base?.active ?? true,
    password: setsPassword ? values.password : null,
    keepsPassword: !(replacesAddress && values.sendsInvitation),
  };
}
