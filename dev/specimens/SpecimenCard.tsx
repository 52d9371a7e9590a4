import { memo, type ReactNode } from 'react';
import Svg, { Image, Path, Rect, Text } from 'react-native-svg';

import { TEXT_STYLES } from '@/theme';

import type { Specimen } from './buildSpecimen';
import { getPortraitUri } from './portraits';

const TEXT_COLOR = '#1F2937';
const { fontFamily } = TEXT_STYLES.label;
const BARCODE = { x: 22, y: 104, rowCount: 8, rowHeight: 7, columnCount: 43, columnWidth: 6 };

/** A drawing of the back of a licence, or of a passport's photo page. */
export const SpecimenCard = memo(function SpecimenCard({
  specimen,
}: {
  specimen: Specimen;
}): ReactNode {
  const { label, payload, lines, portraitIndex = 0 } = specimen;
  const textX = lines ? 98 : BARCODE.x;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 189">
      <Rect width={300} height={189} rx={13} fill={lines ? '#F1EBDD' : '#E3E8F0'} />
      <Text x={textX} y={lines ? 44 : 72} fontFamily={fontFamily} fontSize={9} fill="#4B5563">
        SPECIMEN · TAP TO SCAN
      </Text>
      <Text x={textX} y={lines ? 64 : 92} fontFamily={fontFamily} fontSize={13} fill={TEXT_COLOR}>
        {label}
      </Text>
      {payload !== undefined && (
        <>
          <Rect y={18} width={300} height={32} fill="#222222" />
          <Path d={drawBars(payload)} fill="#000000" />
        </>
      )}
      {lines && <Image x={16} y={18} width={70} height={90} href={getPortraitUri(portraitIndex)} />}
      {lines?.map((line, index) => (
        <Text
          key={line}
          x={150}
          y={172 - (lines.length - 1 - index) * 18}
          textAnchor="middle"
          fontFamily="monospace"
          fontSize={445 / line.length}
          fill={TEXT_COLOR}
        >
          {line}
        </Text>
      ))}
    </Svg>
  );
});

/** Looks like PDF417 but encodes nothing. */
function drawBars(payload: string): string {
  const { x, y, rowCount, rowHeight, columnCount, columnWidth } = BARCODE;
  return Array.from({ length: rowCount * columnCount }, (_, index) => {
    const column = index % columnCount;
    const isGuardBar = column < 2 || column >= columnCount - 2;
    const code = isGuardBar ? 3 : (payload.codePointAt(index % payload.length) ?? 0);
    const left = x + column * columnWidth + (code % 3);
    const top = y + Math.floor(index / columnCount) * rowHeight;
    return `M${left} ${top}v${rowHeight}h${1 + (code % 5)}v-${rowHeight}z`;
  }).join('');
}
