import { domainToASCII, domainToUnicode } from 'node:url';
import { inArray, type Column, type SQL } from 'drizzle-orm';

const DOMAIN = /[^@]*$/;

/** Converts an international domain to Punycode, as a browser's e-mail input can. */
export function convertToAsciiAddress(email: string): string {
  return email.replace(DOMAIN, (domain) => domainToASCII(domain) || domain);
}

/** Addresses are stored as typed, so a look-up must match each encoding of the domain. */
export function listAddressEncodings(email: string): string[] {
  const unicodeAddress = email.replace(DOMAIN, (domain) => domainToUnicode(domain) || domain);
  return [email, convertToAsciiAddress(email), unicodeAddress];
}

export function matchEmailAddress(column: Column, email: string): SQL {
  return inArray(column, listAddressEncodings(email));
}
