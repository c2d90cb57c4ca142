import { ERRORS, PASSWORD_LENGTH } from '@pfra/core/api/contract';
import { newPassword, signInBody } from '@pfra/core/api/schemas';
import { escapeHtml } from '@pfra/core/html';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import { asApiError } from '../http/errors';
import type { Server } from '../http/server';
import type { Accounts } from './accounts';

export const RESET_PAGE = '/reset-password';
const DELETE_PAGE = '/delete-account';

const STYLE = `:root{color-scheme:light dark}body{margin:0;font:1rem/1.4 system-ui,sans-serif}
header{padding:1rem;background:#000;color:#fff;font-weight:700}main{max-width:26rem;margin:auto;padding:1rem}
label{display:block;margin:1rem 0}input,button{box-sizing:border-box;width:100%;min-height:48px;padding:0 .75rem;border-radius:6px;font:inherit}
input{border:1px solid #85857e}button{border:0;background:#ffb71b;color:#141413;font-weight:600}[role=alert]{font-weight:700}`;

const page = (reply: FastifyReply, title: string, body: string): FastifyReply =>
  reply.type('text/html; charset=utf-8')
    .send(`<!doctype html><html lang="en"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style><header>PFRA Calculator</header><main><h1>${title}</h1>${body}</main></html>`);

/** Each form posts back to its own address, so the reset token stays in the query. */
const FORMS = {
  [RESET_PAGE]: [
    'Choose a new password',
    `<label>New password, ${PASSWORD_LENGTH.min} characters or more<input name="password" type="password" autocomplete="new-password" minlength="${PASSWORD_LENGTH.min}" required></label>
<button>Change password</button>`,
  ],
  [DELETE_PAGE]: [
    'Delete your account',
    `<p>This removes your account and its backup for good. Tests on your devices stay. A subscription goes on billing until you cancel it in the App Store or Google Play.</p>
<label>Email<input name="email" type="email" autocomplete="username" required></label>
<label>Password<input name="password" type="password" autocomplete="current-password" required></label><button>Delete account</button>`,
  ],
} as const;

function form(reply: FastifyReply, path: keyof typeof FORMS, error?: string): FastifyReply {
  const [title, fields] = FORMS[path];
  return page(
    reply,
    title,
    `${error ? `<p role="alert">${escapeHtml(error)}</p>` : ''}<form method="post">${fields}</form>`,
  );
}

/** Two plain pages that need neither the app nor JavaScript. Register it as a plugin, so that its parser stays here. */
export async function accountPages(server: Server, { accounts }: { accounts: Accounts }): Promise<void> {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );
  server.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, message } = asApiError(error, request);
    return form(reply.status(ERRORS[code][0]), request.routeOptions.url as keyof typeof FORMS, message);
  });
  for (const path of [RESET_PAGE, DELETE_PAGE] as const)
    server.get(path, { schema: { hide: true } }, (_request, reply) => form(reply, path));

  const reset = {
    hide: true,
    querystring: z.object({ token: z.string().regex(/^[\w-]{1,100}$/) }),
    body: z.object({ password: newPassword }),
  };
  server.post(RESET_PAGE, { schema: reset }, async ({ query, body }, reply) => {
    await accounts.reset(query.token, body.password);
    return page(
      reply,
      'Password changed',
      '<p>Sign in with it in the app. Your other devices were signed out.</p>',
    );
  });
  server.post(DELETE_PAGE, { schema: { hide: true, body: signInBody } }, async ({ body, ip }, reply) => {
    await accounts.remove(body, ip);
    return page(reply, 'Account deleted', '<p>Your account and its backup are gone.</p>');
  });
}
