#!/bin/sh
# Xcode build phase. Fails a release build unless API_BASE_URL starts with https://.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

# react-native-config reads the same file, relative to mobile/.
cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

if ! grep -Eqs "^API_BASE_URL=[\"']?https://" "$env_file"; then
  echo "error: API_BASE_URL in $env_file must start with https:// in a release build." >&2
  exit 1
fi
