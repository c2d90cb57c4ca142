import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@pfra/core/api/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Mailer, Message } from './mailer';

/** They add up to less than a reset link's hour. */
const RETRIES_MS = [5000, 30_000, 120_000, 300_000, 600_000];
/** How long a request waits for the mail server. */
const PATIENCE_MS = 6000;
/** How long the outcome of a check is reused. */
const CHECK_LASTS_MS = 10_000;

export interface Outbox {
  /** Sends in the background, and tries again if that fails. */
  post(message: Message): void;
  /** Tries once, and throws `unavailable` if the mail server does not take it. */
  sendNow(message: Message): Promise<void>;
  /** Throws `unavailable` if the mail server would take nobody's mail. */
  check(): Promise<void>;
  /** Gives up on what waits for a retry. */
  close(): void;
}

/** A message holds a secret, so it waits in memory and never in the database. */
export function createOutbox(
  mailer: Mailer,
  log: FastifyBaseLogger,
  retriesMs: number[] = RETRIES_MS,
): Outbox {
  const closing = new AbortController();
  let checked: Promise<void> | null = null;

  /** The mail server's own words may name the recipient, so only its codes are logged. */
  function report(error: unknown, outcome: string): void {
    const { code, command, responseCode } = Object(error) as Record<string, unknown>;
    log.error(
      { code, command, smtpStatus: responseCode },
      `The mail server failed or refused. ${outcome} Check SMTP_URL and MAIL_FROM.`,
    );
  }

  async function deliver(message: Message): Promise<void> {
    for (const waitMs of [...retriesMs, null]) {
      try {
        return await mailer.send(message);
      } catch (error) {
        const next = waitMs === null ? 'was given up' : `will be tried again in ${waitMs / 1000} s`;
        report(error, `"${message.subject}" ${next}.`);
      }
      if (waitMs !== null) await sleep(waitMs, null, { signal: closing.signal, ref: false });
    }
  }

  async function awaited(work: Promise<void> | undefined): Promise<void> {
    const late = sleep(PATIENCE_MS, null, { ref: false }).then(() =>
      Promise.reject(Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' })),
    );
    await Promise.race([work, late]).catch((error: unknown) => {
      report(error, 'A user was told to try later.');
      throw new ApiError('unavailable', 'The server cannot send email just now. Try again in a few minutes.');
    });
  }

  return {
    post: (message) =>
      void deliver(message).catch(() =>
        log.error(`The server stopped before "${message.subject}" was sent.`),
      ),
    sendNow: (message) => awaited(mailer.send(message)),
    check: () =>
      (checked ??= awaited(mailer.check?.()).finally(() =>
        setTimeout(() => (checked = null), CHECK_LASTS_MS).unref(),
      )),
    close: () => closing.abort(),
  };
}
