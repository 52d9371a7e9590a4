import type { Point, TextBox } from '@modules/frame-reader';

/** A text box in coordinates whose x axis is the document's reading direction. */
interface AlignedBox {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
  /** False for text in another direction, such as a serial number along the page's edge. */
  isParallel: boolean;
}

/**
 * Returns the text rows from top to bottom. Recognisers split one printed line into several boxes
 * and report them in any order.
 */
export function assembleTextRows(boxes: TextBox[]): string[] {
  const angle = measureReadingAngle(boxes);
  const alignedBoxes = boxes
    .map((box) => alignBox(box, angle))
    .sort((first, second) => first.centerY - second.centerY);

  const rows: AlignedBox[][] = [];
  for (const box of alignedBoxes) {
    const matchingRow = rows.find((row) => row.every((member) => canShareRow(member, box)));
    if (matchingRow) matchingRow.push(box);
    else rows.push([box]);
  }
  return rows.map(joinRow);
}

/** The angle of the widest box, in radians. On an identity document that is an MRZ line. */
function measureReadingAngle(boxes: TextBox[]): number {
  const [longestEdge] = boxes
    .map(({ corners: [topLeft, topRight] }) => subtractPoints(topRight, topLeft))
    .sort((first, second) => measureLength(second) - measureLength(first));
  return longestEdge ? Math.atan2(longestEdge.y, longestEdge.x) : 0;
}

function alignBox({ text, corners }: TextBox, angle: number): AlignedBox {
  const topLeft = rotatePoint(corners[0], -angle);
  const topRight = rotatePoint(corners[1], -angle);
  const bottomRight = rotatePoint(corners[2], -angle);
  const topEdge = subtractPoints(topRight, topLeft);
  return {
    text,
    left: topLeft.x,
    right: topRight.x,
    centerY: (topLeft.y + bottomRight.y) / 2,
    height: measureLength(subtractPoints(bottomRight, topRight)),
    isParallel: topEdge.x > Math.abs(topEdge.y),
  };
}

function canShareRow(first: AlignedBox, second: AlignedBox): boolean {
  const height = Math.min(first.height, second.height);
  const verticalOffset = Math.abs(first.centerY - second.centerY);
  // Adjacent boxes overlap by less than one character. Boxes that overlap more are stacked lines.
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return first.isParallel && second.isParallel && verticalOffset < height / 2 && overlap < height;
}

function joinRow(row: AlignedBox[]): string {
  return [...row]
    .sort((first, second) => first.left - second.left)
    .map((box) => box.text)
    .join(' ');
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

function measureLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}
