import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';

import { describeChipOutcome } from '@/components/verdict/chipOutcome';
import { FLAG_ICONS } from '@/components/verdict/flagIcons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { formatHolderName } from '@/rules/holderName';
import type { ScanFlag } from '@/rules/verdict';
import type { ListEntryWithPhoto } from '@/storage/listEntries';
import type { Scan } from '@/workflows/scan';

import { Banner } from './Banner';

export function GuestBanners({ scan }: { scan: Scan }): ReactNode {
  const { messages, formatTime } = useLocalization();
  const { result } = messages;
  const denial = scan.guest?.lastDenial;
  return (
    <>
      {scan.record.flags.map((flag) => (
        <FlagBanner key={flag} flag={flag} scan={scan} />
      ))}
      {denial && (
        <Banner
          icon="hand-left"
          iconColor="fail"
          title={result.deniedEarlier}
          detail={result.deniedAt(formatTime(denial.deniedAt), result.denyReasons[denial.reason])}
        />
      )}
      {scan.chip && (
        <Banner
          {...describeChipOutcome(messages, scan.chip)}
          portrait={{ photoUri: scan.chip.portraitUri, name: formatHolderName(scan.document) }}
        />
      )}
    </>
  );
}

function FlagBanner({ flag, scan }: { flag: ScanFlag; scan: Scan }): ReactNode {
  const { messages, formatTime, formatDuration } = useLocalization();
  const { guest, record } = scan;
  const bannerProps = { ...FLAG_ICONS[flag], ...messages.result.flags[flag] };

  if ((flag === 'banned' || flag === 'vip') && guest?.listEntry) {
    return <EntryBanner flag={flag} entry={guest.listEntry} />;
  }
  if (flag === 'possibleBan' && guest?.possibleBan) {
    return <EntryBanner flag={flag} entry={guest.possibleBan} />;
  }
  if (flag === 'passback' && guest?.firstAdmittedAt) {
    const minuteCount = Math.max(1, differenceInMinutes(record.scannedAt, guest.firstAdmittedAt));
    const time = formatTime(guest.firstAdmittedAt);
    return (
      <Banner
        {...bannerProps}
        detail={messages.result.firstSeen(time, formatDuration(minuteCount))}
      />
    );
  }
  return <Banner {...bannerProps} />;
}

function EntryBanner({ flag, entry }: { flag: ScanFlag; entry: ListEntryWithPhoto }): ReactNode {
  const { messages, formatDate } = useLocalization();
  const { title, detail } = messages.result.flags[flag];
  // A possible ban always says what matched. Otherwise the note says more than the stock text.
  const needsExplanation = flag === 'possibleBan' || entry.note.trim() === '';
  return (
    <Banner
      {...FLAG_ICONS[flag]}
      title={title}
      detail={needsExplanation ? `${detail}\n${entry.note}`.trimEnd() : entry.note}
      caption={messages.lists.added(formatDate(entry.createdAt))}
      portrait={{ photoUri: entry.photoUri, name: entry.displayName }}
    />
  );
}
