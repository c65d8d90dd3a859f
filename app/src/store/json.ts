/** Undefined for text that is not JSON, which every schema then treats as one more bad value. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
