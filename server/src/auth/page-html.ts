import { PASSWORD_LENGTH } from '@pfra/core/api/contract';
import { escapeHtml } from '@pfra/core/html';
import type { FastifyReply } from 'fastify';

const STYLE = `:root{color-scheme:light dark}body{margin:0;font:1rem/1.4 system-ui,sans-serif}
header{padding:1rem;background:#000;color:#fff;font-weight:700}main{max-width:26rem;margin:auto;padding:1rem}
label{display:block;margin:1rem 0}input,button{box-sizing:border-box;width:100%;min-height:48px;padding:0 .75rem;border-radius:6px;font:inherit}
input{border:1px solid #85857e}button{border:0;background:#ffb71b;color:#141413;font-weight:600}[role=alert]{font-weight:700}`;

export const page = (reply: FastifyReply, title: string, body: string): FastifyReply =>
  reply.type('text/html; charset=utf-8')
    .send(`<!doctype html><html lang="en"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style><header>PFRA Calculator</header><main><h1>${title}</h1>${body}</main></html>`);

export const alert = (message: string): string => `<p role="alert">${escapeHtml(message)}</p>`;

/** It posts back to its own address, so a reset token stays in the query. */
export const form = (fields: string[], button: string): string =>
  `<form method="post">${fields.join('\n')}<button>${button}</button></form>`;

const valueOf = (typed: unknown): string => (typeof typed === 'string' ? `value="${escapeHtml(typed)}"` : '');

export const emailField = (typed: unknown): string =>
  `<label>Email<input name="email" type="email" autocomplete="username" ${valueOf(typed)} required></label>`;

export const codeField = (typed: unknown): string =>
  `<label>Code from the email<input name="code" inputmode="numeric" autocomplete="one-time-code" ${valueOf(typed)}></label>`;

export const PASSWORD_FIELD =
  '<label>Password<input name="password" type="password" autocomplete="current-password" required></label>';

export const NEW_PASSWORD_FIELD = `<label>New password, ${PASSWORD_LENGTH.min} characters or more<input name="password" type="password" autocomplete="new-password" minlength="${PASSWORD_LENGTH.min}" required></label>`;
