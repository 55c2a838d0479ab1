interface ImportMetaEnv {
  /** The server that a build offers at sign-in. */
  readonly WXT_SERVER_URL?: string;
}
