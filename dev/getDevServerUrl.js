const DEFAULT_SERVER_PORT = 8000;

/** Returns the address of the development server, which runs on the same host as Expo. */
export function getDevServerUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? DEFAULT_SERVER_PORT}`;
}
