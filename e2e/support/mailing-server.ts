import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { serve } from '../../scripts/serve';

/** A server that is not a sandbox, and the mail server that it sends to, which refuses while `refusing` is set. */
export async function mailingServer() {
  const mailbox = { refusing: false, messages: [] };
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: (_address, _session, done) =>
      done(mailbox.refusing ? Object.assign(new Error('Not now'), { responseCode: 451 }) : null),
    async onData(stream, _session, done) {
      // Undoes as much of quoted-printable as these messages need.
      mailbox.messages.push((await stream.toArray()).join('').replaceAll('=\r\n', '').replaceAll('=3D', '='));
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const data = mkdtempSync(join(tmpdir(), 'pfra-e2e-'));
  const server = await serve(['--data', data], {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'app@example.com',
      PUBLIC_URL: 'https://pfra.example',
    },
  });
  return {
    ...server,
    mailbox,
    lastTo: (email) => mailbox.messages.findLast((message) => message.includes(email)) ?? '',
    async stop() {
      await server.stop();
      smtp.close();
      rmSync(data, { recursive: true });
    },
  };
}
