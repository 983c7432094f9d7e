#!/bin/sh
# Xcode build phase: adds the parts of the app bundle that only some builds have.
set -eu

# Metro and the dev server use cleartext HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

# A reference in the Xcode project would fail every build that lacks this untracked file.
firebase_config="$PROJECT_DIR/GoogleService-Info.plist"
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
elif [ -d "$PODS_ROOT/FirebaseCore" ]; then
  echo "error: Firebase is linked but $firebase_config is missing. Restore it or run pod install." >&2
  exit 1
fi
