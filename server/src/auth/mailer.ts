import { createTransport } from 'nodemailer';

export interface Mailer {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url, { from });
  return { send: async (message) => void (await transport.sendMail(message)) };
}

/** For the sandbox alone: the message holds a secret link. */
export const printingMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`Sandbox email to ${to}: ${subject}\n${text}`),
};
