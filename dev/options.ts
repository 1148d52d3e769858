const query = new URLSearchParams(location.search);

// Navigation rewrites the URL, so the options are kept for the lifetime of the browser tab.
query.forEach((value, name) => sessionStorage.setItem(`option:${name}`, value));

/** The value of a query parameter of the preview; docs/development.md lists them. */
export function getOption(name: string): string | null {
  return sessionStorage.getItem(`option:${name}`);
}

/** Each device name has its own storage, so two browser tabs can act as two phones. */
export function getDeviceName(): string {
  return getOption('device') ?? 'phone';
}
