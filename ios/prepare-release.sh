#!/bin/bash
# Xcode build phase: checks the environment of a release build and removes the cleartext exception that Metro needs.
set -euo pipefail

if [[ "$CONFIGURATION" == *Debug* ]]; then
  exit 0
fi

https_pattern='^https://[^/[:space:]][^[:space:]]*$'
if [[ ! "${WARHOST_API_URL:-}" =~ $https_pattern ]]; then
  echo "error: WARHOST_API_URL must be an https:// address, received '${WARHOST_API_URL:-}'" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
