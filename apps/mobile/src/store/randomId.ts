/** A version 4 UUID for naming records. Hermes has no crypto, so it must never serve as a secret. */
export function randomId(): string {
  const digit = (among: string): string => among.charAt(Math.floor(Math.random() * among.length));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, slot =>
    digit(slot === 'x' ? '0123456789abcdef' : '89ab'),
  );
}
