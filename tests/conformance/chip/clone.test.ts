import { hexToBytes } from '@noble/curves/utils.js';

import { createSecureChannel } from '@/chip/apdu/secureChannel';
import { SecureMessaging } from '@/chip/apdu/secureMessaging';
import { verifyActiveAuthentication } from '@/chip/clone/activeAuthentication';
import { performChipAuthentication } from '@/chip/clone/chipAuthentication';
import { selectChipKey } from '@/chip/clone/chipKey';
import { TRIPLE_DES } from '@/chip/crypto/cipherSuites';
import { verifyRepresentative } from '@/chip/crypto/iso9796';
import { parseDataGroup14 } from '@/chip/files/securityInfos';

import { readDataJson } from '../dataDirectory';
import { createFixedRandom, createReplay, listCommands } from './replay';

test('accepts the message representative of ICAO appendix F', () => {
  const { expected, random_inputs } = readDataJson(
    'chip/icao/appendix-f-active-authentication.json',
  );
  const representative = hexToBytes(expected.message_representative);

  expect(verifyRepresentative(representative, hexToBytes(random_inputs.challenge))).toBe('valid');
});

test.each(readDataJson('chip/derived/active-authentication.json').cases)(
  'Active Authentication: $name',
  ({ dg15, challenge, signature, expected_valid }) => {
    const verification = verifyActiveAuthentication(new Map([[15, hexToBytes(dg15)]]), {
      challenge: hexToBytes(challenge),
      signature: hexToBytes(signature),
    });

    expect(verification).toBe(expected_valid ? 'valid' : 'invalid');
  },
);

test('replays 3DES Chip Authentication with the BSI key', async () => {
  const example = readDataJson('chip/derived/chip-authentication.json');
  const { ks_enc, ks_mac, ssc } = example.previous_channel;
  const keys = { encryptionKey: hexToBytes(ks_enc), macKey: hexToBytes(ks_mac) };
  const { channel, commands } = createReplay(example.exchanges);
  const session = {
    channel: createSecureChannel(
      channel,
      new SecureMessaging(TRIPLE_DES, keys, BigInt(`0x${ssc}`)),
    ),
    replaceMessaging: (messaging) => {
      session.channel = createSecureChannel(channel, messaging);
    },
  };

  const proof = await performChipAuthentication(
    session,
    selectChipKey(parseDataGroup14(hexToBytes(example.dg14))),
    createFixedRandom(example.random_inputs.terminal_private_key),
  );

  expect(commands).toEqual(listCommands(example.exchanges));
  expect(proof).toEqual({ type: 'chipAuthentication', isProven: true });
});
