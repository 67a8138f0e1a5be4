interface Bar {
  x: number;
  width: number;
  /** The y of the line that it stands on. */
  base: number;
  height: number;
  radius: number;
}

/** The outline of a bar with a rounded top, as SVG path data. */
export function barPath({ x, width, base, height, radius }: Bar): string {
  const r = Math.min(radius, width / 2, height);
  const corner = `a${r} ${r} 0 0 1 ${r}`;
  return `M${x} ${base}v${r - height}${corner} ${-r}h${width - 2 * r}${corner} ${r}V${base}Z`;
}
