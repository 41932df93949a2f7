#!/bin/sh
# Xcode build phase: writes YUITO_SERVER_URL into the built app's Info.plist.
set -e

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi

if [ "$CONFIGURATION" = Debug ]; then
  server_url="${YUITO_SERVER_URL:-http://localhost:3000}"
  # Metro and the dev server use cleartext HTTP, which release builds refuse.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
else
  server_url="$YUITO_SERVER_URL"
  case "$server_url" in
    https://*) ;;
    *)
      echo "error: YUITO_SERVER_URL must start with https:// in a release build, but is '$server_url'." >&2
      exit 1
      ;;
  esac
fi

plutil -replace YuitoServerURL -string "${server_url%/}" "$info_plist"
