#!/usr/bin/env bash
# Checks the Swift and Kotlin code without Apple's or Google's SDK.
#
# Usage: npm run test:native [-- CHECK [ARGUMENT...]]. Without CHECK, every check runs.
#   swift-lint [FILE...]    swiftc -parse and swift-format lint
#   kotlin-lint [FILE...]   ktlint
#   codegen                 React Native codegen, and an implementation of each generated method
#   xcode-project           the project parses, and each file belongs to a target
#   swift-test [FILTER]     tests of ios/TapreelCore
#   kotlin-test [PACKAGE]   tests of android/core; PACKAGE is render or watch
#
# Needs swift and swiftc (6.0 or later), kotlinc, kotlin and ktlint on PATH.
# KOTLIN_TEST_CLASSPATH lists the Gson, JUnit 4 and Hamcrest jars; the default is Debian's.
set -euo pipefail
cd "$(dirname "$0")/../.."

debian_jars=/usr/share/java/gson.jar:/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar
test_classpath="${KOTLIN_TEST_CLASSPATH:-$debian_jars}"
output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

# Sets the array `files` to the tracked and untracked files that match the pathspecs.
find_files() {
  files=()
  while IFS= read -r -d '' file; do
    if [[ -f "$file" ]]; then files+=("$file"); fi
  done < <(git ls-files -z --cached --others --exclude-standard -- "$@")
  if ((${#files[@]} == 0)); then
    echo "No file matches: $*" >&2
    exit 2
  fi
}

lint_swift() {
  find_files "${@:-*.swift}"
  # One invocation per file, because swiftc rejects two inputs with the same base name.
  for file in "${files[@]}"; do swiftc -parse "$file"; done
  swift format lint --strict "${files[@]}"
}

lint_kotlin() {
  find_files "${@:-*.kt}"
  ktlint --relative "${files[@]}"
}

check_codegen() {
  npx react-native codegen --path . --platform all --source library \
    --outputPath "$output_directory/codegen" >"$output_directory/codegen.log" ||
    { cat "$output_directory/codegen.log" && return 1; }
  npx tsx dev/native/checkCodegen.ts "$output_directory/codegen"
}

check_xcode_project() {
  find_files ios
  npx tsx dev/native/checkXcodeProject.ts "${files[@]}"
}

# SwiftPM locks its build directory, so a concurrent run waits.
test_swift() {
  swift test --package-path ios/TapreelCore --disable-swift-testing ${1:+--filter "$1"}
}

test_kotlin() {
  local package_path="app/tapreel/core/${1:+$1/}"
  local class_directory="$output_directory/classes"
  find_files "android/core/src/*/$package_path*.kt"
  kotlinc -Werror -cp "$test_classpath" -d "$class_directory" "${files[@]}"

  local test_classes
  test_classes="$(cd "$class_directory" && find app -name '*Test.class' | sed 's/\.class$//' | tr / .)"
  # The working directory is the module's, as under Gradle.
  # shellcheck disable=SC2086 # Each class name is one argument.
  (cd android/core && kotlin -cp "$class_directory:$test_classpath" org.junit.runner.JUnitCore $test_classes)
}

run_check() {
  local check="$1"
  shift
  case "$check" in
    swift-lint) lint_swift "$@" ;;
    kotlin-lint) lint_kotlin "$@" ;;
    codegen) check_codegen ;;
    xcode-project) check_xcode_project ;;
    swift-test) test_swift "$@" ;;
    kotlin-test) test_kotlin "$@" ;;
    *)
      echo "Unknown check '$check'. The header of $0 lists the checks." >&2
      exit 2
      ;;
  esac
  echo "$check: passed"
}

if (($# > 0)); then
  run_check "$@"
else
  for check in swift-lint kotlin-lint codegen xcode-project swift-test kotlin-test; do
    run_check "$check"
  done
fi
