name: Phones

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: phones-${{ github.ref }}
  cancel-in-progress: true

env:
  CI: '1'
  EXPO_NO_TELEMETRY: '1'

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 150
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - uses: actions/setup-node@v4
        with:
          node-version: 24
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - name: Install the build tools and React Native's NDK
        run: |
          sudo apt-get update
          sudo apt-get install --yes cmake ninja-build flex bison
          ndk=$(sed -n 's/^ndkVersion = "\(.*\)"/\1/p' node_modules/react-native/gradle/libs.versions.toml)
          "$ANDROID_HOME/cmdline-tools/latest/bin/sdkmanager" "ndk;$ndk"
      - name: Build the core and generate the project
        run: npm run android -- --prepare
      - name: Refuse ML Kit, Play services and Firebase
        working-directory: android
        run: |
          for variant in debug release; do
            ./gradlew --quiet :app:dependencies --configuration "${variant}RuntimeClasspath"
          done > dependencies.txt
          grep --quiet com.facebook.react dependencies.txt
          if grep --extended-regexp --file ../tools/phones/refusedLibraries.txt dependencies.txt; then exit 1; fi
      - name: Build the APK
        working-directory: android
        run: ./gradlew :app:assembleRelease -Dorg.gradle.jvmargs='-Xmx6g -XX:MaxMetaspaceSize=2g'
      - uses: actions/upload-artifact@v4
        with:
          name: tacit-android-unsigned
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error

  ios:
    runs-on: macos-26
    timeout-minutes: 150
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - uses: actions/setup-node@v4
        with:
          node-version: 24
          cache: npm
      - run: npm ci
      - run: brew install cmake ninja
      - name: Build the core and generate the project
        run: npm run ios -- --prepare
      - name: Build the simulator app
        working-directory: ios
        run: |
          pod install
          xcodebuild -workspace Tacit.xcworkspace -scheme Tacit -configuration Release \
            -sdk iphonesimulator -destination 'generic/platform=iOS Simulator' \
            -derivedDataPath build ARCHS=arm64 CODE_SIGN_IDENTITY=- build
          tar -czf Tacit.app.tar.gz -C build/Build/Products/Release-iphonesimulator Tacit.app
      - uses: actions/upload-artifact@v4
        with:
          name: tacit-ios-simulator
          path: ios/Tacit.app.tar.gz
          if-no-files-found: error
