# These jobs have never run: see docs/phone.md.
name: Phone builds

on:
  workflow_dispatch:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - name: Build the APK
        working-directory: android
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE }}
          PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        # An APK must be signed to install. Without a key of yours, one is made for this run alone.
        run: |
          store="$RUNNER_TEMP/release.keystore"
          if [ -n "$KEYSTORE" ]; then
            base64 --decode <<< "$KEYSTORE" > "$store"
          else
            PASSWORD=$(openssl rand -hex 16)
            keytool -genkeypair -keystore "$store" -storepass:env PASSWORD -alias release \
              -keyalg RSA -keysize 2048 -validity 10000 -dname 'CN=Life Organizer'
          fi
          export ORG_GRADLE_PROJECT_LIFE_ORGANIZER_STORE_FILE="$store"
          export ORG_GRADLE_PROJECT_LIFE_ORGANIZER_STORE_PASSWORD="$PASSWORD"
          export ORG_GRADLE_PROJECT_LIFE_ORGANIZER_KEY_ALIAS=release
          export ORG_GRADLE_PROJECT_LIFE_ORGANIZER_KEY_PASSWORD="$PASSWORD"
          ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a,x86_64
      - uses: actions/upload-artifact@v4
        with:
          name: android-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

  ios:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - name: Build the simulator app
        working-directory: ios
        run: |
          bundle exec pod install
          xcodebuild -workspace LifeOrganizer.xcworkspace -scheme LifeOrganizer \
            -configuration Release -destination 'generic/platform=iOS Simulator' \
            -derivedDataPath "$RUNNER_TEMP/build" ARCHS=arm64 CODE_SIGNING_ALLOWED=NO build
          # An artifact would lose the program's permission to run.
          tar -czf LifeOrganizer.app.tar.gz \
            -C "$RUNNER_TEMP/build/Build/Products/Release-iphonesimulator" LifeOrganizer.app
      - uses: actions/upload-artifact@v4
        with:
          name: ios-simulator-app
          path: ios/LifeOrganizer.app.tar.gz
          if-no-files-found: error
