create table calendar_connections (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  provider text not null check (provider in ('microsoft', 'google', 'caldav')),
  name text not null,
  settings jsonb not null,
  sealed_secret text not null,
  primary key (tenant_id, id)
);

alter table rooms
  add foreign key (tenant_id, calendar_connection_id) references calendar_connections;
-- Two rooms on one calendar would release each other's meetings.
create unique index rooms_calendar
  on rooms (tenant_id, md5(lower(rtrim(calendar_resource_id, '/'))))
  where calendar_connection_id is not null;

-- One row for each linked room.
create table calendar_rooms (
  tenant_id uuid not null default current_tenant(),
  room_id uuid not null,
  linked_at timestamptz(3) not null,
  due_at timestamptz(3) not null,
  -- Something changed after the present or last turn began.
  is_asked boolean not null default false,
  -- The calendar's Retry-After.
  wait_until timestamptz(3),
  failures integer not null default 0,
  lease uuid,
  leased_until timestamptz(3) not null default 'epoch',
  read_at timestamptz(3),
  read_error text,
  problems jsonb not null default '[]',
  -- The database this row was last synced in, and when that last changed.
  database_run text,
  resumed_at timestamptz(3),
  primary key (tenant_id, room_id),
  foreign key (tenant_id, room_id) references rooms on delete cascade
) with (fillfactor = 50);

-- What the calendar last said about a booking, and whether it is owed a write.
create table calendar_links (
  tenant_id uuid not null default current_tenant(),
  booking_id uuid not null,
  room_id uuid not null,
  event_id text,
  start timestamptz(3) not null,
  "end" timestamptz(3) not null,
  -- The end Sidelight gave the room's copy of someone else's meeting.
  written_end timestamptz(3),
  -- When Sidelight created or freed the event, which a read may not show at once.
  unseen_since timestamptz(3),
  -- withdrawn: its going cancelled the booking. freed: the room was given up first.
  absence text check (absence in ('withdrawn', 'freed')),
  -- The version of the booking that waits to be pushed.
  pending integer,
  push_error text,
  primary key (tenant_id, booking_id),
  foreign key (tenant_id, booking_id) references bookings on delete cascade,
  foreign key (tenant_id, room_id) references rooms on delete cascade
);
create index on calendar_links (tenant_id, room_id, "end");
create index on calendar_links (tenant_id, room_id, event_id);
create index on calendar_links (tenant_id, room_id) where pending is not null;

-- Differs after a restore, a failover or a restart: whenever writes may be lost.
create function database_run() returns text
language sql stable
return concat_ws(' ',
  extract(epoch from pg_postmaster_start_time()),
  (select oid from pg_database where datname = current_database()),
  to_regclass('calendar_links')::oid);

call isolate('calendar_connections');
call isolate('calendar_rooms');
call isolate('calendar_links');
