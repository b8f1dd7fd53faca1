import { expect, it } from 'vitest';
import { isThrottlingReply } from './smtpReplies';

it.each([
  ['DATA', '432 4.3.2 Concurrent connections limit exceeded', true],
  ['DATA', '454 Throttling failure: Maximum sending rate exceeded', true],
  ['CONN', '421 4.7.0 Try again later, closing connection', true],
  ['RCPT TO', '451 4.7.500 Server busy', true],
  ['RCPT TO', '450 4.7.1 Rate limit reached', true],
  ['MAIL FROM', '452 4.3.1 Insufficient system storage', true],
  ['RCPT TO', '451 4.7.1 Greylisted, server busy', false],
  ['RCPT TO', '452 4.2.2 Too many messages in this mailbox', false],
  ['RCPT TO', '450 <busy@example.org>: Domain not found', false],
  ['DATA', '451 4.3.0 Local error in processing', false],
  ['DATA', '554 5.7.1 Too many links', false],
  ['STARTTLS', '454 4.7.0 TLS not available', false],
  ['CONN', undefined, false],
])('classifies the reply to %s, %s', (command, response, isExpectedThrottling) => {
  expect(isThrottlingReply({ command, response })).toBe(isExpectedThrottling);
});
