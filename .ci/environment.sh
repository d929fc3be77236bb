# shellcheck shell=bash
# Puts the tools that .ci/run installs on PATH. Usage: source .ci/environment.sh CACHE_DIRECTORY

# conda-forge's kotlinc and ktlint launchers locate their files through CONDA_PREFIX.
export CONDA_PREFIX="$1/kotlin"
export JAVA_HOME="$CONDA_PREFIX/lib/jvm"
export SWIFT_ROOT="$1/swift"
PATH="$(realpath "$(dirname "${BASH_SOURCE[0]}")")/bin:$1/node/bin:$CONDA_PREFIX/bin:$PATH"
