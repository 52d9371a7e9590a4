/** Elementary files (ICAO Doc 9303 part 10). */
export const FILE_ID = { cardAccess: 0x011c, securityObject: 0x011d };

export const DATA_GROUP = { mrz: 1, face: 2, securityInfos: 14, activeAuthenticationKey: 15 };

export const MANDATORY_DATA_GROUPS = [DATA_GROUP.mrz, DATA_GROUP.face];

export function getDataGroupFileId(groupNumber: number): number {
  return 0x0100 + groupNumber;
}
