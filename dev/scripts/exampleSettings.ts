/** Lets the checks read the app's config with no accounts. Nothing made with these is installed. */
export const EXAMPLE_SETTINGS = {
  SERVER_URL: 'https://crews.example',
  APPLE_BUNDLE_ID: 'example.crews.ios',
  APPLE_TEAM_ID: 'EXAMPLE123',
  ANDROID_PACKAGE: 'example.crews.android',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  GOOGLE_SERVICES_FILE: 'google-services.json',
  BUILD_NUMBER: '7',
};
