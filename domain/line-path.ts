export interface Point {
  x: number;
  y: number;
}

/** Returns a smooth SVG path through `points`. A null point interrupts the line. */
export function buildLinePath(points: readonly (Point | null)[]): string {
  return points
    .map((point, index) => {
      if (point === null) return '';
      const previous = points[index - 1];
      if (!previous) return `M${point.x} ${point.y}`;
      const middleX = (previous.x + point.x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${point.y} ${point.x} ${point.y}`;
    })
    .join('');
}
