/** The fields that Nodemailer adds to an error that a reply caused. */
export interface SmtpError extends Error {
  response?: string;
  command?: string;
}

/** Enhanced status codes about one address or mailbox (RFC 3463), and greylisting. */
const RECIPIENT_REPLY = /^4\d\d[ -]4\.[12]\.|gr[ae]y-?list/i;
/** The reply codes of Google, Microsoft 365 and Amazon SES, then the enhanced codes for load. */
const THROTTLING_CODE = /^(421|432|454|4\d\d[ -]4\.(3\.2|4\.5|7\.28|7\.[5-8]\d\d))\b/;
const THROTTLING_TEXT =
  /throttl|\brate[ -]?limit|\brate\b|too (many|much|fast)|\bbusy\b|slow down/i;
/** The server has seen no recipient yet, so its reply applies to every message. */
const SENDER_COMMANDS = ['CONN', 'EHLO', 'HELO', 'MAIL FROM'];

/** Tells a temporary refusal of the sender from a temporary or permanent refusal of one message. */
export function isThrottlingReply({ response = '', command = '' }: SmtpError): boolean {
  // 454 in reply to STARTTLS means that TLS is not available.
  if (!response.startsWith('4') || command === 'STARTTLS') return false;
  if (RECIPIENT_REPLY.test(response)) return false;
  const textWithoutAddresses = response.replace(/<[^<>]*>/g, '');
  return (
    SENDER_COMMANDS.includes(command) ||
    THROTTLING_CODE.test(response) ||
    THROTTLING_TEXT.test(textWithoutAddresses)
  );
}
