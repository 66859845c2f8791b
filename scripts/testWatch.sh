#!/usr/bin/env bash
# Checks every layer of the watch app that can be checked without Xcode.
set -euo pipefail
cd "$(dirname "$0")/.."

find targets modules -name '*.swift' -exec scripts/runSwift.sh swiftc -parse {} +
scripts/runSwift.sh swift format lint --strict --recursive watch/Package.swift watch/Sources watch/Tests targets modules
# This also builds WatchDriver, which the Playwright tests start.
scripts/runSwift.sh swift test --package-path watch

# Prebuild runs in a copy, so that it leaves a developer's ios/ directory alone.
project_directory=$(mktemp -d)
trap 'rm -rf "$project_directory"' EXIT
cp -R app.config.ts package.json assets modules targets "$project_directory"
ln -s "$PWD/node_modules" "$project_directory"
npx expo prebuild --platform ios --no-install "$project_directory"
if ! grep -q 'SDKROOT = watchos' "$project_directory"/ios/*.xcodeproj/project.pbxproj; then
  echo "expo prebuild generated no watchOS target." >&2
  exit 1
fi

npx playwright test --config test/watch/playwright.config.ts
