// The server sends Welcome as plain HTML, which `scripts/welcome/` builds. It stands in for the
// screen until the app has been downloaded.

/** The button that a visitor pressed while they waited, if any. */
export function tappedOnServedPage(): 'create' | 'return' | null {
  const pressed = document.querySelector('[data-served] [aria-busy=true]');
  return (pressed?.getAttribute('value') ?? null) as 'create' | 'return' | null;
}

export function removeServedPage(): void {
  document.querySelectorAll('[data-served]').forEach((element) => element.remove());
}
