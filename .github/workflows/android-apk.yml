name: Android APK

on: workflow_dispatch

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    env:
      APK_PATH: android/app/build/outputs/apk/release/app-release.apk
    steps:
      - uses: actions/checkout@v5

      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm

      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - run: npm ci

      - name: Build and sign the APK
        working-directory: android
        env:
          PERCH_KEYSTORE_BASE64: ${{ secrets.PERCH_KEYSTORE_BASE64 }}
          PERCH_KEYSTORE_PATH: ${{ runner.temp }}/release.keystore
          PERCH_KEYSTORE_PASSWORD: ${{ secrets.PERCH_KEYSTORE_PASSWORD }}
          PERCH_KEY_ALIAS: ${{ secrets.PERCH_KEY_ALIAS }}
          PERCH_KEY_PASSWORD: ${{ secrets.PERCH_KEY_PASSWORD }}
        run: |
          echo "${PERCH_KEYSTORE_BASE64:?The repository secret is not set}" | base64 --decode > "$PERCH_KEYSTORE_PATH"
          ./gradlew --no-daemon :app:testReleaseUnitTest :app:assembleRelease

      - name: Check the merged manifest for network and storage permissions
        run: |
          "$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions "$APK_PATH" > "$RUNNER_TEMP/permissions.txt"
          if grep -E 'INTERNET|NETWORK|WIFI|STORAGE|READ_MEDIA' "$RUNNER_TEMP/permissions.txt"; then
            echo "::error::The APK requests a network or storage permission."
            exit 1
          fi

      - uses: actions/upload-artifact@v4
        with:
          name: perch-apk
          path: ${{ env.APK_PATH }}
          if-no-files-found: error
