/** The port of the browser build, for the scripts that serve it. */
export function getAppPort(): number {
  return Number(process.env.TENTLIGHT_PORT ?? 8081);
}

/** The page derives the pack host's port from its own, so that one export runs on any port. */
export function getPackHostPort(appPort: number): number {
  return appPort + 1;
}
