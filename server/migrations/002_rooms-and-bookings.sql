-- Pads the numbers in a name, so that Room 2 sorts before Room 10.
create function name_order(name text) returns text
language sql immutable
return regexp_replace(regexp_replace(lower(name), '\d+', '00000\&', 'g'), '0*(\d{6,})', '\1', 'g');

create function without_accents(words text) returns text
language sql immutable
return lower(regexp_replace(normalize(words, nfd), '[\u0300-\u036f]', '', 'g'));

-- Whether `words` contain every word of `search`, whatever the case and accents.
create function matches(search text, words text) returns boolean
language sql immutable
return search = '' or without_accents(words) like all (string_to_array(
  '%' || regexp_replace(regexp_replace(without_accents(search), '[\\%_]', '\\\&', 'g'), '\s+', '% %', 'g') || '%', ' '));

create table sites (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  timezone text not null,
  created_at timestamptz not null default clock_timestamp(),
  primary key (tenant_id, id)
);
create unique index sites_name on sites (tenant_id, lower(name));

create table rooms (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  site_id uuid not null,
  name text not null,
  floor integer not null,
  zone text not null default '',
  capacity integer not null,
  check_in_required boolean not null default false,
  check_in_required_since timestamptz(3),
  auto_release_minutes integer not null,
  calendar_connection_id uuid,
  calendar_resource_id text,
  primary key (tenant_id, id),
  foreign key (tenant_id, site_id) references sites
);
create unique index rooms_name on rooms (tenant_id, site_id, lower(name));

create table kiosks (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  room_id uuid not null,
  -- Rooms it was moved from, for which it may still have queued actions.
  former_room_ids uuid[] not null default '{}',
  language text,
  large_text boolean not null default false,
  voice_enabled boolean not null default true,
  config_version integer not null default 1,
  paired_at timestamptz(3) not null,
  last_heartbeat_at timestamptz(3),
  online boolean not null default true,
  -- The start of its present unbroken run of heartbeats at this room.
  online_since timestamptz(3) not null,
  -- When it goes offline unless a heartbeat comes first.
  offline_at timestamptz(3) not null,
  battery_pct integer,
  app_version text,
  queue_size integer not null default 0,
  queue_empty_at timestamptz(3),
  last_diagnostic_at timestamptz(3),
  primary key (tenant_id, id),
  foreign key (tenant_id, room_id) references rooms
) with (fillfactor = 70);
create index on kiosks (tenant_id, room_id);

-- An unpaired kiosk's token stays behind, so that it is told it was revoked.
alter table credentials
  add foreign key (tenant_id, kiosk_id) references kiosks on delete set null (kiosk_id);

create table diagnostic_events (
  tenant_id uuid not null default current_tenant(),
  kiosk_id uuid not null,
  id uuid not null,
  type text not null,
  message text not null,
  at timestamptz(3) not null,
  primary key (tenant_id, kiosk_id, id),
  foreign key (tenant_id, kiosk_id) references kiosks on delete cascade
);
create index on diagnostic_events (at);

create table bookings (
  tenant_id uuid not null default current_tenant(),
  id uuid not null default gen_random_uuid(),
  room_id uuid not null,
  calendar_event_id text,
  title text not null,
  organiser_name text not null default '',
  is_private boolean not null default false,
  is_all_day boolean not null default false,
  start timestamptz(3) not null,
  "end" timestamptz(3) not null check ("end" >= start),
  join_url text,
  status text not null check (status in ('scheduled', 'checkedIn', 'ended', 'released', 'cancelled')),
  source text not null check (source in ('kiosk', 'voice', 'calendar', 'mobile', 'api')),
  checked_in_at timestamptz(3),
  release_at timestamptz(3),
  updated_at timestamptz(3) not null default now(),
  version integer not null default 1,
  -- When it reached the server or was last moved.
  known_since timestamptz(3) not null default now(),
  -- Sidelight set these times. Overlaps that a calendar made are facts.
  is_exclusive boolean not null default true,
  is_long boolean generated always as ("end" - start > interval '4 hours') stored,
  primary key (tenant_id, id),
  foreign key (tenant_id, room_id) references rooms on delete cascade,
  constraint bookings_overlap
    exclude using gist (tenant_id with =, room_id with =, tstzrange(start, "end") with &&)
    where (is_exclusive and status in ('scheduled', 'checkedIn'))
);
-- Under a policy && is no index condition, so a range is found by its start,
-- bounded on both sides. Long bookings have an index of their own.
create index on bookings (tenant_id, room_id, start);
create index on bookings (tenant_id, room_id, "end") where is_long;
create index on bookings (release_at) where status = 'scheduled' and release_at is not null;

-- A room's bookings that touch a range, in any status and no order.
create function bookings_touching(room uuid, since timestamptz, until timestamptz)
returns setof bookings language sql stable as $$
  select * from bookings
  where room_id = room and not is_long and "end" > since
    and start >= since - interval '4 hours' and start < until
  union all
  select * from bookings
  where room_id = room and is_long and "end" > since and start < until
$$;

call isolate('sites');
call isolate('rooms');
call isolate('kiosks');
call isolate('diagnostic_events');
call isolate('bookings');
