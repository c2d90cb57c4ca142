import { PAGES } from '@pfra/core/api/contract';
import type { Message } from './mailer';

export const resetEmail = (to: string, token: string, origin: string): Message => ({
  to,
  subject: 'Reset your PFRA Calculator password',
  text: `Open this link within an hour to choose a new password:

${origin}${PAGES.reset}?token=${token}

If you did not ask for it, ignore this message.`,
});

export const codeEmail = (to: string, code: string, origin: string): Message => ({
  to,
  subject: 'Confirm your email for PFRA Calculator',
  text: `Your code is ${code.slice(0, 4)} ${code.slice(4)}

Enter it on the app's Account screen within a day. Nothing more is backed up until you do.

If the app does not ask for it, enter it here:
${origin}${PAGES.confirm}

If you have no PFRA Calculator account, someone mistyped their address. Ignore this message, and give the code to nobody.`,
});
