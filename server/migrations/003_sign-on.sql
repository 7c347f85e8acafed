-- The row without a tester is live. Each other row is one session's settings under test.
create table sign_on_settings (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  tester_id uuid,
  protocol text not null check (protocol in ('oidc', 'saml')),
  provider jsonb not null,
  sealed_secret text,
  admin_claim text,
  admin_values jsonb not null,
  admin_emails jsonb not null,
  phone_only boolean not null,
  test_result jsonb,
  primary key (tenant_id, id),
  unique nulls not distinct (tenant_id, tester_id),
  foreign key (tenant_id, tester_id) references credentials on delete cascade
);

-- The key that signs a tenant's SAML requests.
create table saml_keys (
  tenant_id uuid primary key default current_tenant() references tenants on delete cascade,
  certificate text not null,
  sealed_private_key text not null
);

create table setup_links (
  tenant_id uuid primary key default current_tenant() references tenants on delete cascade,
  code_hash text not null,
  expires_at timestamptz(3) not null
);

-- The tables below cascade from the settings, so that nothing begun under one
-- provider can finish under the next.

-- A trip to the provider and back.
create table sign_in_attempts (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  state_hash text not null,
  settings_id uuid not null,
  client text not null,
  return_url text not null,
  browser_hash text,
  verifier_hash text,
  kiosk_id uuid,
  sealed_checks text not null,
  started_at timestamptz(3) not null,
  answers integer not null default 0,
  authenticated_at timestamptz(3),
  answered_at timestamptz(3),
  primary key (tenant_id, state_hash),
  foreign key (tenant_id, settings_id) references sign_on_settings on delete cascade,
  foreign key (tenant_id, kiosk_id) references kiosks on delete cascade
);
create index on sign_in_attempts (started_at);

-- What a deep link carries, until the app redeems it.
create table sign_in_codes (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  code_hash text not null,
  settings_id uuid not null,
  verifier_hash text not null,
  kind text not null,
  person jsonb not null,
  kiosk_id uuid,
  expires_at timestamptz(3) not null,
  primary key (tenant_id, code_hash),
  foreign key (tenant_id, settings_id) references sign_on_settings on delete cascade,
  foreign key (tenant_id, kiosk_id) references kiosks on delete cascade
);
create index on sign_in_codes (expires_at);

create table phone_approvals (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null,
  settings_id uuid not null,
  kiosk_id uuid,
  address text not null,
  verifier_hash text not null,
  user_code_hash text not null,
  wrong_guesses integer not null default 0,
  status text not null default 'pending' check (status in ('pending', 'approved', 'refused', 'redeemed')),
  approver_id uuid,
  expires_at timestamptz(3) not null,
  primary key (tenant_id, id),
  foreign key (tenant_id, settings_id) references sign_on_settings on delete cascade,
  foreign key (tenant_id, kiosk_id) references kiosks on delete cascade,
  foreign key (tenant_id, approver_id) references credentials on delete cascade
);
create index on phone_approvals (expires_at);

create index on credentials (expires_at) where expires_at is not null;

call isolate('sign_on_settings');
call isolate('saml_keys');
call isolate('setup_links');
call isolate('sign_in_attempts');
call isolate('sign_in_codes');
call isolate('phone_approvals');
