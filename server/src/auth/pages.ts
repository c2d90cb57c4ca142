import { ApiError, ERRORS, PAGES } from '@pfra/core/api/contract';
import { confirmEmailBody, newPassword, signInBody } from '@pfra/core/api/schemas';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { asApiError } from '../http/errors';
import type { Server } from '../http/server';
import { deleteAccount } from './accounts';
import { confirmEmail, sendCode } from './confirmation';
import type { AuthContext } from './context';
import { alert, codeField, emailField, form, NEW_PASSWORD_FIELD, page, PASSWORD_FIELD } from './page-html';
import { checkCredentials } from './passwords';
import { checkLink, resetPassword, type ResetOutcome } from './resets';

interface FormPage {
  title: string;
  /** The form, with what was typed. If it throws, the page shows the refusal alone. */
  show(typed: Record<string, unknown>, request: FastifyRequest): Promise<string> | string;
  /** Acts on the form, and returns the title and text of the page that follows. */
  submit(request: FastifyRequest): Promise<[title: string, text: string]>;
}

function fieldsOf<T>(schema: z.ZodType<T>, { body }: FastifyRequest): T {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const [first] = error.issues;
  throw new ApiError('bad_request', first?.code === 'invalid_type' ? 'Fill in every field' : first?.message);
}

const tokenOf = ({ query }: FastifyRequest): string => String((query as { token?: unknown }).token);

const LEAVES_BACKUP = `<p><strong>This email was never confirmed, so a new password starts an empty account.</strong>
The old account's backup stays closed to it.</p><p>If the backup is yours, enter your old password here, and you keep it. If you
have forgotten that, stop: on a device that is still signed in, open Account and confirm your email. Then ask for a new link.</p>`;

const AFTER_RESET: Record<ResetOutcome, [title: string, text: string]> = {
  changed: ['Password changed', 'Sign in with it in the app. Your other devices were signed out.'],
  confirmed: [
    'Email confirmed',
    'That is your password already, so you keep your account. Sign in with it in the app.',
  ],
  started: ['Account started', 'Sign in with your new password in the app.'],
};

const pagesOf = (context: AuthContext): Record<string, FormPage> => ({
  [PAGES.reset]: {
    title: 'Choose a new password',
    async show(_typed, request) {
      const { leavesBackup } = await checkLink(context, tokenOf(request));
      return leavesBackup
        ? LEAVES_BACKUP + form([NEW_PASSWORD_FIELD], 'Use this password')
        : form([NEW_PASSWORD_FIELD], 'Change password');
    },
    async submit(request) {
      // A dead link is named before a short password is.
      await checkLink(context, tokenOf(request));
      const { password } = fieldsOf(z.object({ password: newPassword }), request);
      return AFTER_RESET[await resetPassword(context, tokenOf(request), password, request.ip)];
    },
  },
  [PAGES.confirm]: {
    title: 'Confirm your email',
    show: ({ email, code }) =>
      '<p>If you have no code, leave it blank and we mail one.</p>' +
      form([emailField(email), PASSWORD_FIELD, codeField(code)], 'Confirm email'),
    async submit(request) {
      if (Object(request.body).code === '') {
        await sendCode(
          context,
          await checkCredentials(context, fieldsOf(signInBody, request), request.ip),
          request.ip,
        );
        return ['Code sent', `When it arrives, <a href="${PAGES.confirm}">enter it here</a>.`];
      }
      const { code, ...credentials } = fieldsOf(signInBody.extend(confirmEmailBody.shape), request);
      await confirmEmail(context, await checkCredentials(context, credentials, request.ip), code, request.ip);
      return ['Email confirmed', 'Go back to the app. There is nothing more to do here.'];
    },
  },
  [PAGES.deleteAccount]: {
    title: 'Delete your account',
    show: ({ email }) =>
      '<p>This removes your account and its backup for good. Tests on your devices stay. A subscription goes on billing until you cancel it in the App Store or Google Play.</p>' +
      form([emailField(email), PASSWORD_FIELD], 'Delete account'),
    async submit(request) {
      await deleteAccount(
        context,
        await checkCredentials(context, fieldsOf(signInBody, request), request.ip),
      );
      return ['Account deleted', 'Your account and its backup are gone.'];
    },
  },
});

/** Plain pages that need neither the app nor JavaScript. Register it as a plugin, so that its parser stays here. */
export async function accountPages(server: Server, { context }: { context: AuthContext }): Promise<void> {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );
  for (const [url, { title, show, submit }] of Object.entries(pagesOf(context)))
    server.route({
      url,
      method: ['GET', 'POST'],
      schema: { hide: true },
      async handler(request, reply) {
        if (request.method !== 'POST') return page(reply, title, await show({}, request));
        const [done, text] = await submit(request);
        return page(reply, done, `<p>${text}</p>`);
      },
      async errorHandler(error: FastifyError, request, reply) {
        const { code, message, retryAfterSeconds } = asApiError(error, request);
        // A form is offered again only where what was typed, or the wait, may be all that is wrong.
        const again =
          code === 'internal' || (code === 'unavailable' && retryAfterSeconds === undefined)
            ? ''
            : await Promise.resolve(show(Object(request.body), request)).catch(() => '');
        return page(reply.status(ERRORS[code][0]), title, alert(message) + again);
      },
    });
}
