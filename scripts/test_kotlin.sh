#!/bin/sh
# Compiles and tests the Kotlin package that has no Android dependency, without the Android SDK.
# Needs kotlinc, java and JUnit 4. JUNIT_CLASSPATH defaults to the jars of Debian's junit4 package.
set -eu
cd "$(dirname "$0")/.."

package_path=app/perch/notes/core
source_directory=android/app/src/main/java/$package_path
test_directory=android/app/src/test/java/$package_path
junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

kotlinc "$source_directory" "$test_directory" -Werror -classpath "$junit_classpath" \
  -include-runtime -d "$output_directory/tests.jar"

set --
for test_path in "$test_directory"/*Test.kt; do
  set -- "$@" "app.perch.notes.core.$(basename "$test_path" .kt)"
done
java -classpath "$output_directory/tests.jar:$junit_classpath" org.junit.runner.JUnitCore "$@"
