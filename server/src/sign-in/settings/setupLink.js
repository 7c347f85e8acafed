import { audit, OPERATOR } from '../../platform/audit.js';
import { revokeCredentials } from '../../platform/credentials.js';
import * as is from '../../platform/schemas.js';
import { randomToken, sha256 } from '../../platform/secrets.js';
import { tenantUrl } from '../../platform/settings.js';
import { refuseRequest } from '../recordRefusal.js';
import { expired } from '../refusal.js';
import { bearerSession, openSession } from '../sessions.js';

/** A one-time link to the set-up page. It replaces any earlier link and ends its session. */
export const createSetupLink = (context, tenant) =>
  context.asTenant(tenant.id).transact(async tx => {
    const code = randomToken();
    await tx`delete from setup_links`;
    await revokeCredentials(tx, tx`kind = 'setup'`);
    const [{ expiresAt }] = await tx`
      insert into setup_links (code_hash, expires_at)
      values (${sha256(code)}, now() + interval '72 hours')
      returning expires_at`;
    await audit(tx, OPERATOR, 'setupLink.created');
    const serverUrl = tenantUrl(context.settings, tenant.slug);
    // Browsers do not send the fragment, so no proxy logs it.
    return { setupUrl: `${serverUrl}/console/setup#${code}`, expiresAt };
  });

export const addSetupRoute = app =>
  app.post('/auth/setup', {
    config: { access: ['public'] },
    schema: {
      tags: ['Sign-on settings'],
      summary:
        "Spend a set-up link's code on a session that can only set up sign-on",
      body: is.object({ code: is.text(200) }),
      response: { 200: bearerSession },
    },
    async handler(request) {
      const session = await request.db.transact(async tx => {
        const [link] = await tx`
          delete from setup_links
          where code_hash = ${sha256(request.body.code)} and expires_at > now()
          returning *`;
        return (
          link &&
          openSession(tx, request, {
            kind: 'setup',
            person: { name: 'Set-up link' },
            via: 'link',
          })
        );
      });
      return (
        session ??
        refuseRequest(
          request,
          expired(
            'This set-up link has been used or has expired. Whoever runs this server can make a new one.',
          ),
          { client: 'setup' },
        )
      );
    },
  });
