#!/usr/bin/env bash
# Lints the Kotlin sources, then compiles and tests those without Android imports.
# Requires ktlint, kotlinc and kotlin on the PATH.
set -euo pipefail
cd "$(dirname "$0")/../../../modules/spatial-session"

ktlint --relative --log-level=error

output_directory=$(mktemp -d)
trap 'rm -r "$output_directory"' EXIT
kotlinc android/src/main/java/expo/modules/spatialsession/{Crop,FrameRingBuffer,SensorFormat}.kt \
  test/PlatformFreeTests.kt -d "$output_directory"
kotlin -classpath "$output_directory" expo.modules.spatialsession.PlatformFreeTestsKt
