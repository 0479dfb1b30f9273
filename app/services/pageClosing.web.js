/** Has the browser ask before the tab is closed or reloaded, until the function that this gives is called. */
export function askBeforeClosing() {
  const hold = (event) => event.preventDefault();
  window.addEventListener('beforeunload', hold);
  return () => window.removeEventListener('beforeunload', hold);
}
