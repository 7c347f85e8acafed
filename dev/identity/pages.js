import { text } from 'node:stream/consumers';
import escape from 'escape-html';
import { findLogin, logins } from './logins.js';

const STYLE = `
* { box-sizing: border-box }
body { margin: 0; min-height: 100vh; display: grid; place-items: center; padding: 16px;
  background: #eef0f4; color: #111827; font: 16px/1.5 system-ui, sans-serif }
main { width: 100%; max-width: 400px; padding: 32px; background: #fff;
  border: 1px solid #dde1ea; border-radius: 16px }
h1 { margin: 0; font-size: 24px }
p { margin: 4px 0 0; color: #566072 }
label { display: block; margin-top: 16px; font-weight: 600 }
input, button { width: 100%; height: 48px; border-radius: 10px; font: inherit }
input { margin-top: 4px; padding: 0 12px; border: 1px solid #7c8598 }
button { margin: 24px 0 16px; border: 0; background: #111827; color: #fff; font-weight: 600; cursor: pointer }
[role=alert] { margin-top: 16px; padding: 12px; border-radius: 10px; background: #fdecee; color: #8f1424 }
small { color: #566072 }`;

const page = ({ title, body }) => `<!doctype html>
<html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,"><title>${title}</title><style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main></html>`;

export const refusalPage = reason =>
  page({ title: 'Request refused', body: `<p>${escape(reason)}</p>` });

export const sendHtml = (response, html, status = 200) =>
  response
    .writeHead(status, {
      'content-type': 'text/html; charset=utf-8',
      'cache-control': 'no-store',
    })
    .end(html);

const sendPage = (response, content) => sendHtml(response, page(content));

const loginForm = ({ email, failed }) => `
<p>Use your work account to continue to Sidelight.</p>
${failed ? '<p role="alert">Wrong email or password.</p>' : ''}
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="${escape(
    email,
  )}" required autofocus>
  <label for="password">Password</label>
  <input id="password" name="password" type="password" required>
  <button>Sign in</button>
</form>
<small>Development logins: ${logins.admin.email} and ${logins.employee.email},
both with “${logins.admin.password}”.</small>`;

/** Resolves to the account once the right password is posted; until then it sends the form. */
export const askForPassword = async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  const account = findLogin(form);
  if (!account) {
    sendPage(response, {
      title: 'Local identity provider',
      body: loginForm({
        email: form.email ?? '',
        failed: request.method === 'POST',
      }),
    });
  }
  return account;
};

export const sendAutoPost = (response, action, fields) => {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      `<input type="hidden" name="${name}" value="${escape(value)}">`,
  );
  sendPage(response, {
    title: 'Returning to Sidelight',
    body: `<form method="post" action="${escape(action)}">${inputs.join('')}
<button>Continue</button></form><script>document.forms[0].submit()</script>`,
  });
};
