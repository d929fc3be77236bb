#!/usr/bin/env bash
# Builds the release bundle of each platform and compiles it to dist/bundle/<platform>.hbc.
set -euo pipefail

output_directory=dist/bundle
case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac
mkdir -p "$output_directory"

for platform in ios android; do
  bundle="$output_directory/$platform"
  # Release builds with Hermes skip minification, so this does too.
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle.js" --sourcemap-output "$bundle.js.map" \
    --assets-dest "$bundle-assets"

  if grep -oE "\"$PWD/(dev|test|e2e|__tests__)/[^\"]+" "$bundle.js.map"; then
    echo "The $platform bundle contains the development files listed above." >&2
    exit 1
  fi

  # The flags of a release build: debug information goes to the source map.
  "$hermesc" -O -output-source-map -w -emit-binary -out "$bundle.hbc" "$bundle.js"
  echo "$platform: $(wc -c <"$bundle.hbc") bytes of bytecode"
done
