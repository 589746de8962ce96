/** Returns the SVG path of a rounded rectangle that lies `inset` inside a box of `size`. */
export function createRoundedRectPath(
  size: { width: number; height: number },
  inset: number,
  radius: number,
): string {
  const horizontal = size.width - 2 * (inset + radius);
  const vertical = size.height - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${inset + radius} ${inset}`,
    `h${horizontal} ${arc} ${radius} ${radius}`,
    `v${vertical} ${arc} ${-radius} ${radius}`,
    `h${-horizontal} ${arc} ${-radius} ${-radius}`,
    `v${-vertical} ${arc} ${radius} ${-radius}z`,
  ].join(' ');
}
