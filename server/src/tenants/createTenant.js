import { MAX_LENGTH } from '@sidelight/rules';
import { Problem, invalid } from '../platform/problems.js';
import { SLUG } from '../platform/schemas.js';
import { readZone } from '../rooms/zones.js';

/** Makes a tenant and its first site. Only the operator has `ownerSql`. */
export const createTenant = async (ownerSql, { slug, name, timezone }) => {
  if (!SLUG.test(slug)) {
    throw invalid(
      'A slug has up to 40 lower-case letters and digits, with hyphens between them.',
    );
  }
  if (!name.trim() || name.length > MAX_LENGTH.name) {
    throw invalid(`A name has 1 to ${MAX_LENGTH.name} characters.`);
  }
  const [tenant] = await ownerSql`
    with tenant as (
      insert into tenants (slug, name, timezone)
      values (${slug}, ${name.trim()}, ${readZone(timezone)})
      on conflict do nothing returning *
    ), site as (
      insert into sites (tenant_id, name, timezone)
      select id, 'Main office', timezone from tenant)
    select id, slug, name, timezone from tenant`;
  if (!tenant) {
    throw new Problem(409, 'name_taken', `The slug ${slug} is taken.`);
  }
  return tenant;
};
