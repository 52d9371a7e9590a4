import type { ParsedDocument } from '@/documents/document';

type HolderName = Pick<ParsedDocument, 'givenName' | 'surname'>;

/** Converts a document's capitals to title case: `MARY-ANN O'NEIL` gives `Mary-Ann O'Neil`. */
export function formatHolderName({ givenName, surname }: HolderName): string {
  return `${givenName} ${surname}`
    .trim()
    .toLowerCase()
    .replace(/(^|[\s'-])./g, (wordStart) => wordStart.toUpperCase());
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => Array.from(word).slice(0, 1))
    .map((letter) => letter.toUpperCase());
  return letters.filter((_, index) => index === 0 || index === letters.length - 1).join('');
}
