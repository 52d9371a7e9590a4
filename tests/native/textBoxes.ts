const CHARACTER_WIDTH = 20;

/** A horizontal text box as the frame reader reports it. */
export function createTextBox(text, { left = 0, top = 0, height = 30 } = {}) {
  const right = left + text.length * CHARACTER_WIDTH;
  const bottom = top + height;
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { text, corners };
}
