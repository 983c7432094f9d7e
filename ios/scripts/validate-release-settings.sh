#!/bin/sh
# Xcode build phase: fails a release build unless API_URL is an https URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

env_file="$PROJECT_DIR/../.env.production"
if [ ! -f "$env_file" ]; then
  echo "error: .env.production is missing. Copy .env.example and set API_URL to an https URL." >&2
  exit 1
fi

api_url=$(sed -En 's/^(export +)?API_URL *= *//p' "$env_file" | tail -n 1 | tr -d "\"'\r")
if ! printf '%s\n' "$api_url" | grep -Eq '^https://[[:alnum:]][^[:space:]]*$'; then
  echo "error: API_URL in .env.production must be an https URL, got \"$api_url\"." >&2
  exit 1
fi
