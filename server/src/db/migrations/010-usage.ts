export const usage = `
  create table usage_counts (
    date calendar_day not null,
    app_version text not null,
    platform text not null,
    name text not null,
    count bigint not null,
    primary key (date, app_version, platform, name)
  );

  create table crashes (
    date calendar_day not null,
    app_version text not null,
    platform text not null,
    digest bytea not null,
    crash jsonb not null,
    count bigint not null,
    primary key (date, app_version, platform, digest)
  );
`;
