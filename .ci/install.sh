# shellcheck shell=bash
# Sourced by .ci/run. Each function does nothing when its prerequisite is present.

readonly TOOLS_DIRECTORY=${XDG_CACHE_HOME:-$HOME/.cache}/rolvia-ci
export PATH=$TOOLS_DIRECTORY/bin:$TOOLS_DIRECTORY/node/bin:$PATH

has_command() {
  command -v "$1" >/dev/null
}

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

install_packages() {
  run_as_root apt-get update --quiet
  run_as_root env DEBIAN_FRONTEND=noninteractive \
    apt-get install --quiet --yes --no-install-recommends "$@"
}

get_postgresql_version() {
  pg_lsclusters --no-header | awk 'NR == 1 {print $1}'
}

install_debian_packages() {
  # pg_lsclusters is in postgresql-common, which can be installed without a server.
  if ! has_command pg_lsclusters || [[ -z $(get_postgresql_version) ]]; then
    install_packages postgresql
  fi

  local version packages=()
  version=$(get_postgresql_version)
  if [[ ! -e /usr/share/postgresql/$version/extension/postgis.control ]]; then
    packages+=("postgresql-$version-postgis-3" "postgresql-$version-postgis-3-scripts")
  fi
  has_command chromium-headless-shell || packages+=(chromium-headless-shell)
  has_command redis-server || packages+=(redis-server)
  python3 -c 'import ensurepip' 2>/dev/null || packages+=(python3-venv)
  if ((${#packages[@]} > 0)); then
    install_packages "${packages[@]}"
  fi
}

install_node() {
  if [[ $(node --version 2>/dev/null) == v24.* ]]; then
    return
  fi
  if ! has_command micromamba; then
    echo "PATH has neither Node 24 nor micromamba, which would install it" >&2
    return 1
  fi
  micromamba create --yes --quiet --prefix "$TOOLS_DIRECTORY/node" \
    --override-channels --channel conda-forge 'nodejs=24'
  hash -r
}

install_poetry() {
  if [[ $(poetry --version 2>/dev/null) == *'version 2.'* ]]; then
    return
  fi
  python3 -m venv "$TOOLS_DIRECTORY/poetry"
  "$TOOLS_DIRECTORY/poetry/bin/pip" install --quiet 'poetry~=2.5'
  # A link, so that the python of this environment stays off PATH.
  mkdir -p "$TOOLS_DIRECTORY/bin"
  ln -sf "$TOOLS_DIRECTORY/poetry/bin/poetry" "$TOOLS_DIRECTORY/bin/poetry"
  hash -r
}

start_postgresql() {
  pg_isready --quiet ||
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$(get_postgresql_version)" main start
  # A superuser, because the migrations create the PostGIS extension.
  psql --no-psqlrc --command '' postgres 2>/dev/null ||
    run_as_root runuser --user postgres -- createuser --superuser "$(id -un)"
}
