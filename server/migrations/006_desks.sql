create table desks (
  tenant_id uuid not null default current_tenant() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  site_id uuid not null,
  name text not null,
  floor integer not null,
  zone text not null default '',
  primary key (tenant_id, id),
  foreign key (tenant_id, site_id) references sites
);
create unique index desks_name on desks (tenant_id, site_id, lower(name));

create table desk_bookings (
  tenant_id uuid not null default current_tenant(),
  id uuid not null default gen_random_uuid(),
  desk_id uuid not null,
  -- A hash of who signed in, so that no name or address is kept here.
  user_id uuid not null,
  date date not null,
  -- Retention counts from an instant.
  dated_at timestamptz generated always as (date::timestamp at time zone 'UTC') stored,
  status text not null default 'booked' check (status in ('booked', 'confirmed', 'released')),
  confirmed_at timestamptz(3),
  qr_nonce uuid not null default gen_random_uuid(),
  primary key (tenant_id, id),
  foreign key (tenant_id, desk_id) references desks on delete cascade
);
create unique index one_person_a_desk on desk_bookings (tenant_id, date, desk_id) where status <> 'released';
create unique index one_desk_a_person on desk_bookings (tenant_id, user_id, date) where status <> 'released';
create index on desk_bookings (tenant_id, desk_id, date);
create index on desk_bookings (dated_at);

call isolate('desks');
call isolate('desk_bookings');
