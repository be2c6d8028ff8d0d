#!/bin/sh
# Xcode build phase. Fails a release build whose API_BASE_URL is not https.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

api_base_url=$(sed -n 's/^API_BASE_URL=//p' "$SRCROOT/../.env.phone.release" | tail -n 1)
if ! printf '%s\n' "$api_base_url" | grep -Eq '^https://[A-Za-z0-9][^[:space:]]*$'; then
  echo "error: API_BASE_URL in .env.phone.release must be an https URL, got '$api_base_url'" >&2
  exit 1
fi
