#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL on loopback.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 <command> [arguments]" >&2
  exit 2
fi

folder=$(mktemp -d /tmp/handover-postgres.XXXXXX)
bin=

# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" -eq 0 ]; then (cd "$folder" && runuser -u nobody -- "$@"); else "$@"; fi
}

clean_up() {
  if [ -f "$folder/data/postmaster.pid" ]; then
    as_owner "$bin/pg_ctl" stop -D "$folder/data" -m immediate >/dev/null || true
  fi
  rm -rf "$folder"
}
trap clean_up EXIT
trap 'exit 130' INT TERM

find_postgres() {
  local initdb
  for initdb in /usr/lib/postgresql/*/bin/initdb "$folder/conda/bin/initdb" "$(command -v initdb)"; do
    if [ -x "$initdb" ] && [ -x "${initdb%/*}/pg_ctl" ]; then
      bin=${initdb%/*}
      return 0
    fi
  done
  return 1
}

if ! find_postgres; then
  if command -v micromamba >/dev/null; then
    micromamba create -q -y -p "$folder/conda" -c conda-forge postgresql >&2
  elif [ "$(id -u)" -eq 0 ] && command -v apt-get >/dev/null; then
    apt-get update -qq >&2
    DEBIAN_FRONTEND=noninteractive apt-get install -qq -y postgresql >&2
  fi
  if ! find_postgres; then
    echo 'PostgreSQL was not found. Install it so that initdb and pg_ctl are on PATH.' >&2
    exit 1
  fi
fi

if [ "$(id -u)" -eq 0 ]; then chown nobody "$folder"; fi
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
  console.log(String(s.address().port));
  s.close();
})")

as_owner "$bin/initdb" -D "$folder/data" -U postgres -A trust -E UTF8 --no-locale --no-sync >/dev/null
as_owner "$bin/pg_ctl" start -w -D "$folder/data" -l "$folder/log" \
  -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300" >/dev/null || {
  cat "$folder/log" >&2
  exit 1
}
echo "$("$bin/postgres" --version) is listening on 127.0.0.1:$port" >&2

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
