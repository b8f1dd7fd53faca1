/** The lifetime of the link in a score e-mail. */
export const RECIPIENT_LINK_DAY_COUNT = 90;
