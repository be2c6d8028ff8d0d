#!/bin/sh
# Xcode build phase. Lets a debug build reach Metro and the development server
# over HTTP. Only the built Info.plist changes, so a release stays HTTPS-only.
set -eu

if [ "$CONFIGURATION" != Debug ]; then
  exit 0
fi

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist_path"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'Debug builds connect to the development server.' "$info_plist_path"
