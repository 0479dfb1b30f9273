const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Reads a server address as people type or paste it. Gives `{url}` or `{problem}`. */
export function readServerAddress(text, { allowPlain }) {
  const typed = text.trim();
  if (typed === '') return { problem: 'Enter the server address' };

  let address;
  try {
    address = new URL(typed.includes('://') ? typed : `https://${typed}`);
  } catch {
    return { problem: 'Write it like warehouse.example.com' };
  }
  const plainAllowed = address.protocol === 'http:' && (allowPlain || LOOPBACK.test(address.hostname));
  if (address.protocol !== 'https:' && !plainAllowed)
    return { problem: 'The address must start with https://' };

  // The address that people are given is often the web app's, which ends in /app/.
  return { url: address.origin };
}
