create table webhooks (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  url text not null,
  events text[] not null,
  sealed_secret text not null,
  active boolean not null default true,
  -- Which of the tenant's few job lanes its deliveries take turns in.
  lane integer not null,
  timed_out_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  primary key (tenant_id, id)
);

create table webhook_deliveries (
  tenant_id uuid not null default current_tenant(),
  id uuid not null default gen_random_uuid(),
  webhook_id uuid not null,
  event_id uuid not null,
  type text not null,
  -- Text, so that every attempt signs and sends the same bytes.
  body text not null,
  status text not null default 'pending' check (status in ('pending', 'delivered', 'failed')),
  attempts integer not null default 0,
  response_status integer,
  error text,
  created_at timestamptz(3) not null,
  last_attempt_at timestamptz(3),
  next_attempt_at timestamptz(3),
  primary key (tenant_id, id),
  foreign key (tenant_id, webhook_id) references webhooks on delete cascade
);
create index on webhook_deliveries (tenant_id, webhook_id, created_at, id);
create index on webhook_deliveries (created_at);

call isolate('webhooks');
call isolate('webhook_deliveries');
