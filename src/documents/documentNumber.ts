import type { DocumentKind } from './document';

// MRZ check digits cannot detect these OCR errors, and a ban must match in spite of them.
const MRZ_HOMOGLYPHS: Record<string, string> = { O: '0', G: '6', S: '8', L: '1', W: 'M' };

/** The input of the document hash. A change here orphans every stored ban. */
export function normalizeDocumentNumber(docNumber: string, kind: DocumentKind): string {
  const alphanumeric = docNumber.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const canonical = kind === 'aamva' ? alphanumeric : replaceMrzHomoglyphs(alphanumeric);
  return canonical.replace(/^0+/, '');
}

function replaceMrzHomoglyphs(docNumber: string): string {
  // A trailing K is a misread filler.
  return docNumber.replace(/./g, (letter) => MRZ_HOMOGLYPHS[letter] ?? letter).replace(/K+$/, '');
}
