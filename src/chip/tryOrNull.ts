/** Returns null when `operation` throws, as parsers and libraries do on malformed chip bytes. */
export function tryOrNull<Result>(operation: () => Result): Result | null {
  try {
    return operation();
  } catch {
    return null;
  }
}
