#!/usr/bin/env bash
# Runs a command of the Swift toolchain in the repository's root: from PATH, or inside the
# Debian 13 chroot that SWIFT_CHROOT names. The chroot's mounts end with the command.
set -euo pipefail
cd "$(dirname "$0")/.."

if [[ -z "${SWIFT_CHROOT:-}" ]]; then
  if ! command -v swift >/dev/null; then
    echo "swift is not on PATH. Install Swift 6, or set SWIFT_CHROOT; see docs/watch.md." >&2
    exit 1
  fi
  exec "$@"
fi

# Any other user becomes root in a user namespace.
unshare_flags=(--mount)
((EUID == 0)) || unshare_flags+=(--map-root-user)

HOME=/tmp/home-$EUID PATH=$PATH:/usr/sbin exec unshare "${unshare_flags[@]}" bash -ec '
  mount --rbind /proc "$SWIFT_CHROOT/proc"
  mount --bind . "$SWIFT_CHROOT/mnt"
  mkdir -p "$SWIFT_CHROOT$HOME"
  exec chroot "$SWIFT_CHROOT" env --chdir=/mnt TMPDIR="$HOME" "$@"' bash "$@"
