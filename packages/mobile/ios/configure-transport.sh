#!/bin/sh
# An Xcode build phase. Only a debug build may use cleartext, and only to local
# addresses: Metro and the dev server.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

# App Transport Security does not cover React Native's WebSocket, so the URL is checked too.
case "${COVEY_API_URL:-}" in
  https://*) ;;
  *)
    echo "error: COVEY_API_URL must be an https:// URL in a release build, not '${COVEY_API_URL:-}'" >&2
    exit 1
    ;;
esac
