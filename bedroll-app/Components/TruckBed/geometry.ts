/** The drawing looks down into the bed from behind the truck. */
export const VIEW_BOX = "20 0 280 262";
export const CENTER = 160;

const FRONT = { y: 88, halfWidth: 68 };
const REAR = { y: 170, halfWidth: 105 };
const SLATS = 14;

/** The line across the bed at `depth`, from 0 at the cab to 1 at the tailgate, in perspective. */
export function crossLine(depth: number): { y: number; left: number; right: number; scale: number } {
  "worklet";
  const nearness = REAR.halfWidth / FRONT.halfWidth;
  const scale = 1 / (1 - depth * (1 - 1 / nearness));
  const y = FRONT.y + ((REAR.y - FRONT.y) * (scale - 1)) / (nearness - 1);
  return { y, left: CENTER - FRONT.halfWidth * scale, right: CENTER + FRONT.halfWidth * scale, scale };
}

export function depthOf(percentOpen: number): number {
  "worklet";
  return 1 - percentOpen / 100;
}

export function sheetPath(depth: number): string {
  "worklet";
  const front = crossLine(0);
  const edge = crossLine(depth);
  return `M${front.left} ${front.y}H${front.right}L${edge.right} ${edge.y}H${edge.left}Z`;
}

/** The joints are counted back from the leading edge, so that they travel with it. */
export function jointsPath(depth: number): string {
  "worklet";
  let path = "M0 0";
  for (let joint = depth - 1 / SLATS; joint > 0; joint -= 1 / SLATS) {
    const { y, left, right } = crossLine(joint);
    path += `M${left} ${y}H${right}`;
  }
  return path;
}

/** The leading edge, less `inset` at each end. */
export function edgePath(depth: number, inset: number): string {
  "worklet";
  const { y, left, right, scale } = crossLine(depth);
  return `M${left + inset * scale} ${y}H${right - inset * scale}`;
}
