declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
  }
}
