import { StatusError } from '../apdu/channel';
import { CLA, INS } from '../apdu/command';
import { splitStatus, SW1 } from '../apdu/response';
import { MacError } from '../apdu/secureMessaging';
import { ChipError } from '../transport';

interface AccessFailure {
  offersPace: boolean;
  /** Undefined when PACE was not attempted. */
  paceError: unknown;
  bacError: unknown;
}

/** Gives `accessDenied` only when a rescan of the MRZ could help. */
export function classifyAccessFailure({
  offersPace,
  paceError,
  bacError,
}: AccessFailure): ChipError {
  if (isTokenRejected(paceError) || isCryptogramRejected(bacError, offersPace)) {
    return new ChipError('accessDenied', 'chip rejected the password');
  }
  if (paceError instanceof MacError || bacError instanceof MacError) {
    return new ChipError('connectionLost', 'access control response has a wrong MAC');
  }
  if (!offersPace && isRefusalOf(bacError, INS.select)) {
    return new ChipError('noChip', 'tag has no ICAO 9303 application');
  }
  return new ChipError('unreadable', 'chip completes no supported access protocol');
}

/** The token is sent by the only GENERAL AUTHENTICATE of PACE that is not chained. */
export function isTokenRejected(error: unknown): boolean {
  return isRefusalOf(error, INS.generalAuthenticate) && error.cla !== CLA.chaining;
}

function isCryptogramRejected(error: unknown, offersPace: boolean): boolean {
  if (!isRefusalOf(error, INS.externalAuthenticate)) return false;
  // A chip that offers PACE may refuse BAC whatever the password.
  return !offersPace || splitStatus(error.status).sw1 === SW1.authenticationFailed;
}

function isRefusalOf(error: unknown, ins: number): error is StatusError {
  return error instanceof StatusError && error.ins === ins;
}
