import type { MrzFields } from './layouts';

export interface HolderName {
  surname: string;
  givenName: string;
}

/** The first `<<` ends the surname. A name without one is all surname. */
export function parseName({ layout, name, givenNames }: MrzFields): HolderName {
  const [surname = '', ...givenParts] =
    layout === 'frenchLegacy' ? [name, givenNames] : name.split('<<');
  return { surname: replaceFillers(surname), givenName: replaceFillers(givenParts.join('<')) };
}

function replaceFillers(text: string): string {
  return text.replace(/<+/g, ' ').trim();
}
