import { createTransport } from 'nodemailer';

export interface Message {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(message: Message): Promise<void>;
  /** Rejects if the mail server cannot be reached or refuses the login. It sends nothing. */
  check?(): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: 5000, greetingTimeout: 10_000, socketTimeout: 20_000 },
    { from },
  );
  return {
    send: async (message) => void (await transport.sendMail(message)),
    check: async () => void (await transport.verify()),
  };
}

/** For the sandbox alone: the message holds a secret link. */
export const printingMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`Sandbox email to ${to}: ${subject}\n${text}`),
};
