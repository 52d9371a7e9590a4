import type { CalendarDate } from '@/documents/calendarDate';
import type { ParsedDocument } from '@/documents/document';

import type { ChipData } from './chipData';
import { checkForClone } from './clone/checkForClone';
import type { CscaSet } from './cscaSet';
import { parseDataGroup1 } from './files/dataGroup1';
import { DATA_GROUP } from './files/fileIds';
import { combineOutcomes, UNVERIFIABLE } from './outcome';
import { authenticateFiles } from './passive/authenticateFiles';
import { comparePrintedData } from './passive/comparePrintedData';
import type { ChipReport, CloneCheck, SignatureOutcome } from './report';

interface VerifyChipDataOptions {
  chipData: ChipData;
  scannedDocument: ParsedDocument;
  cscaSet: CscaSet;
  today: CalendarDate;
}

const CLONE_OUTCOMES: Record<CloneCheck, SignatureOutcome> = {
  original: { status: 'valid' },
  notOffered: { status: 'valid' },
  cloned: { status: 'invalid', cause: 'cloned' },
  inconclusive: { status: 'unknown', cause: 'cloneCheckInconclusive' },
};

/** `invalid` needs proof, and a limit of this reader gives `unknown`. Never throws. */
export function verifyChipData({
  chipData,
  scannedDocument,
  cscaSet,
  today,
}: VerifyChipDataOptions): ChipReport {
  const dataGroup1 = chipData.dataGroups.get(DATA_GROUP.mrz);
  const document = dataGroup1 ? parseDataGroup1(dataGroup1, today) : null;
  const passiveOutcome = authenticateFiles(chipData, document?.issuer, cscaSet);
  const printedOutcome = document ? comparePrintedData(document, scannedDocument) : UNVERIFIABLE;
  const cloneCheck = checkForClone(chipData);
  // Anyone can make a key pair, so holding a key that no state signed proves nothing.
  const isKeyUnauthenticated = cloneCheck === 'original' && passiveOutcome.status !== 'valid';

  return {
    outcome: combineOutcomes([passiveOutcome, CLONE_OUTCOMES[cloneCheck], printedOutcome]),
    document,
    matchesPrintedData: printedOutcome.status === 'valid',
    cloneCheck: isKeyUnauthenticated ? 'inconclusive' : cloneCheck,
  };
}
