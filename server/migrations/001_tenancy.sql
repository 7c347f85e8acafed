create extension if not exists btree_gist;

create function current_tenant() returns uuid
language sql stable
return nullif(current_setting('sidelight.tenant_id', true), '')::uuid;

-- Every tenant table calls this once. The second policy lets migrations,
-- backups and operator commands see every row without a superuser.
create procedure isolate(target regclass, tenant_column name default 'tenant_id')
language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', target);
  execute format('create policy own_tenant on %s to sidelight_tenant using (%I = current_tenant())', target, tenant_column);
  execute format('create policy database_owner on %s to pg_database_owner using (true)', target);
  execute format('grant select, insert, update, delete on %s to sidelight_tenant', target);
end $$;
revoke execute on procedure isolate from public;

-- One row that tells whether SECRET_KEY is the key the stored secrets need.
create table secret_key_check (
  only_row boolean primary key default true check (only_row),
  fingerprint text not null
);

create table tenants (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique,
  name text not null,
  default_language text not null default 'en',
  timezone text not null,
  created_at timestamptz(3) not null default now(),
  suspended_at timestamptz(3)
);
call isolate('tenants', 'id');
revoke insert, update, delete on tenants from sidelight_tenant;
grant update (name, default_language) on tenants to sidelight_tenant;

-- Device tokens, sessions and API keys. Only a token's SHA-256 is stored.
create table credentials (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  kind text not null check (kind in ('kiosk', 'tabletAdmin', 'consoleAdmin', 'employee', 'setup', 'apiKey', 'readOnlyKey')),
  token_hash text not null,
  name text,
  email text,
  issuer text,
  subject text,
  address text,
  user_agent text,
  kiosk_id uuid,
  pairing_only boolean not null default false,
  created_at timestamptz(3) not null default now(),
  last_used_at timestamptz(3) not null default now(),
  idle_seconds integer,
  expires_at timestamptz(3),
  revoked_at timestamptz(3),
  primary key (tenant_id, id),
  unique (tenant_id, token_hash)
);
create index on credentials (tenant_id, kiosk_id) where kiosk_id is not null;

create function is_live(c credentials) returns boolean
language sql stable
return c.revoked_at is null
  and (c.expires_at is null or c.expires_at > now())
  and (c.idle_seconds is null or c.last_used_at + c.idle_seconds * interval '1 second' > now());

-- The first statement of every transaction. Because it checks the tenant and
-- the credential each time, no process can act on a stale copy of either.
create function enter_tenant(tenant uuid, credential uuid) returns void
language plpgsql as $$
declare
  entered text := set_config('sidelight.tenant_id', tenant::text, true);
  refusal text;
begin
  select case
      when credential is not null and c.id is null then 'unauthorized'
      when t.suspended_at is not null then 'tenant_suspended'
      when c.kind = 'kiosk' and c.revoked_at is not null then 'device_revoked'
      when credential is not null and not is_live(c) then 'unauthorized'
    end
    into refusal
    from tenants t left join credentials c on c.tenant_id = t.id and c.id = credential
    where t.id = tenant;
  if not found or refusal is not null then
    raise sqlstate 'SL001' using message = coalesce(refusal, 'unauthorized');
  end if;
end $$;

-- However access ends, every process hears of it and closes its sockets.
create function announce_access_ended() returns trigger
language plpgsql as $$
begin
  if tg_table_name = 'tenants' then
    perform pg_notify('sidelight', json_build_object(
      'type', 'access.ended', 'tenantId', old.id,
      'code', case tg_op when 'DELETE' then 'unauthorized' else 'tenant_suspended' end)::text);
  else
    perform pg_notify('sidelight', json_build_object(
      'type', 'access.ended', 'tenantId', old.tenant_id, 'credentialId', old.id,
      'code', case when tg_op = 'UPDATE' and old.kind = 'kiosk' then 'device_revoked' else 'unauthorized' end)::text);
  end if;
  return null;
end $$;
create trigger access_ended after delete or update of suspended_at on tenants
  for each row when (old.suspended_at is null) execute function announce_access_ended();
create trigger access_ended after delete or update of revoked_at on credentials
  for each row when (old.revoked_at is null) execute function announce_access_ended();

-- A tenant's only way to the job queue: the job, its key and its lane are
-- stamped with the tenant of the transaction.
create function enqueue_job(
  task text,
  payload jsonb,
  run_at timestamptz default null,
  key text default null,
  lane text default null,
  max_attempts integer default null
) returns void
language sql security definer set search_path = public, pg_temp as $$
  select graphile_worker.add_job(
    task,
    (payload || jsonb_build_object('tenantId', current_tenant()))::json,
    queue_name => current_tenant() || ':' || task || ':' || coalesce(lane, ''),
    run_at => run_at,
    max_attempts => max_attempts,
    job_key => current_tenant() || ':' || task || ':' || key
  ) where current_tenant() is not null
$$;
revoke execute on function enqueue_job from public;
grant execute on function enqueue_job to sidelight_tenant;

create table idempotency_keys (
  tenant_id uuid not null default current_tenant(),
  credential_id uuid not null,
  key text not null,
  request_hash text not null,
  answer json not null,
  created_at timestamptz(3) not null default now(),
  primary key (tenant_id, credential_id, key),
  foreign key (tenant_id, credential_id) references credentials on delete cascade
);
create index on idempotency_keys (created_at);

create table audit_events (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  at timestamptz(3) not null default clock_timestamp(),
  action text not null,
  actor_kind text,
  actor text,
  address text,
  target text,
  detail jsonb not null default '{}',
  primary key (tenant_id, id)
);
create index on audit_events (tenant_id, at, id);

call isolate('credentials');
call isolate('idempotency_keys');
call isolate('audit_events');
revoke update, delete on audit_events from sidelight_tenant;
