const VERTEX_COUNT = 16;
/** Inner radius over outer radius of two squares that overlap at 45°. */
const INNER_RADIUS_RATIO = Math.SQRT1_2 / Math.cos(Math.PI / 8);

/** Returns the SVG path of an eight-pointed star. */
export function buildStarPath(centerX: number, centerY: number, radius: number): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (index * 2 * Math.PI) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const x = centerX + distance * Math.sin(angle);
    const y = centerY - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}

/** SVG paths of the brand mark in a 100 × 100 view box. */
export const BRAND_MARK = {
  strokePath: `${buildStarPath(50, 50, 47)}M31.5 61.5H68.5M41.5 68.5H58.5`,
  fillPath: 'M34.5 54.5A15.5 15.5 0 0 1 65.5 54.5Z',
  strokeWidth: 3.4,
} as const;
