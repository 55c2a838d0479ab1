export function startCrashReports(): void {
  // Crashlytics has no web version, and the browser logs uncaught errors itself.
}

export function reportError(error: unknown): void {
  console.error(error);
}
