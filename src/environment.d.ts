declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_BUGSNAG_API_KEY?: string;
    APP_IDENTIFIER?: string;
    BUILD_NUMBER?: string;
    APPLE_TEAM_ID?: string;
    GOOGLE_SERVICES_FILE?: string;
    IOS_CRITICAL_ALERTS?: string;
  }
}
