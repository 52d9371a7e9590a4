import type { Channel } from '../apdu/channel';
import type { SignedFiles } from '../chipData';
import { parseDataGroupHashes, parseSecurityObject } from '../passive/securityObject';
import { ChipError } from '../transport';
import { tryOrNull } from '../tryOrNull';
import { DATA_GROUP, FILE_ID, getDataGroupFileId, MANDATORY_DATA_GROUPS } from './fileIds';
import { createFileReader } from './fileReader';

/** A file's part of the overall progress, in proportion to its typical size. */
interface ProgressRange {
  startPercent: number;
  endPercent: number;
}

const SECURITY_OBJECT_RANGE = { startPercent: 0, endPercent: 10 };
const READ_ORDER = [
  { groupNumber: DATA_GROUP.mrz, startPercent: 10, endPercent: 11 },
  { groupNumber: DATA_GROUP.securityInfos, startPercent: 11, endPercent: 13 },
  { groupNumber: DATA_GROUP.activeAuthenticationKey, startPercent: 13, endPercent: 15 },
  { groupNumber: DATA_GROUP.face, startPercent: 15, endPercent: 100 },
];

/** Reads EF.SOD and the groups that it lists. EF.COM is unsigned, so a copy could edit its list. */
export async function readSignedFiles(
  channel: Channel,
  onProgress: (fraction: number) => void,
): Promise<SignedFiles> {
  const readFile = createFileReader(channel);
  const scaleProgress =
    ({ startPercent, endPercent }: ProgressRange) =>
    (fraction: number): void =>
      onProgress((startPercent + fraction * (endPercent - startPercent)) / 100);

  const sod = await readFile(FILE_ID.securityObject, scaleProgress(SECURITY_OBJECT_RANGE));
  if (sod.status !== 'read') throw new ChipError('unreadable', `EF.SOD is ${sod.status}`);

  const listedGroups = tryOrNull(() => listDataGroups(sod.content)) ?? MANDATORY_DATA_GROUPS;
  const files: SignedFiles = { sod: sod.content, dataGroups: new Map(), unreadGroups: new Map() };
  for (const { groupNumber, ...range } of READ_ORDER) {
    if (!listedGroups.includes(groupNumber)) continue;
    const file = await readFile(getDataGroupFileId(groupNumber), scaleProgress(range));
    if (file.status === 'read') {
      files.dataGroups.set(groupNumber, file.content);
    } else if (MANDATORY_DATA_GROUPS.includes(groupNumber)) {
      throw new ChipError('unreadable', `DG${groupNumber} is ${file.status}`);
    } else {
      files.unreadGroups.set(groupNumber, file.status);
    }
  }
  return files;
}

function listDataGroups(sod: Uint8Array): number[] {
  return [...parseDataGroupHashes(parseSecurityObject(sod)).digests.keys()];
}
