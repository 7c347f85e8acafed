create table voice_requests (
  tenant_id uuid not null default current_tenant(),
  id uuid not null default gen_random_uuid(),
  kiosk_id uuid not null,
  transcript text not null,
  intent text not null check (intent in ('bookNow', 'checkIn', 'extend', 'end', 'findRoom', 'unknown')),
  duration_min integer,
  created_at timestamptz(3) not null,
  primary key (tenant_id, kiosk_id, id),
  foreign key (tenant_id, kiosk_id) references kiosks on delete cascade
);
create index on voice_requests (created_at);

call isolate('voice_requests');
