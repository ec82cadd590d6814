import { hashCell } from '../noise';
import { getFraction } from '../vector';

/** The tile or plank under a point. Lengths are in metres. */
export interface Piece {
  /** Offset from the piece's centre along its length. */
  along: number;
  /** Offset from the piece's centre across its width. */
  across: number;
  edgeDistance: number;
  /** Value in [0, 1), constant within the piece. */
  random: number;
}

export type Layout = (u: number, v: number) => Piece;

/** Rectangles in rows, each row shifted by `rowShift` of one length. */
export function createBondLayout(length: number, width: number, rowShift = 0): Layout {
  return (u, v) => {
    const row = Math.floor(v / width);
    const position = u / length + row * rowShift;
    const along = (getFraction(position) - 0.5) * length;
    const across = (getFraction(v / width) - 0.5) * width;
    const edgeDistance = Math.min(length / 2 - Math.abs(along), width / 2 - Math.abs(across));
    return { along, across, edgeDistance, random: hashCell(Math.floor(position), row) };
  };
}

export function rotateLayout(layout: Layout): Layout {
  return (u, v) => layout(v, u);
}

/** Planks at 45 degrees, each `aspectRatio` (an integer) widths long. */
export function createHerringboneLayout(width: number, aspectRatio: number): Layout {
  const period = 2 * aspectRatio;
  return (u, v) => {
    const x = ((u + v) * Math.SQRT1_2) / width;
    const y = ((v - u) * Math.SQRT1_2) / width;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const phase = (((column - row) % period) + period) % period;
    const isHorizontal = phase < aspectRatio;
    const index = isHorizontal ? phase : period - 1 - phase;
    const along = (index + getFraction(isHorizontal ? x : y) - aspectRatio / 2) * width;
    const across = (getFraction(isHorizontal ? y : x) - 0.5) * width;
    const edgeDistance = Math.min((aspectRatio * width) / 2 - Math.abs(along), width / 2 - Math.abs(across));
    const random = isHorizontal ? hashCell(column - index, row) : hashCell(column, row - index, 1);
    return { along, across, edgeDistance, random };
  };
}

/** Discs on a hexagonal lattice. */
export function createPennyLayout(diameter: number): Layout {
  const rowHeight = Math.sqrt(3) / 2;
  return (u, v) => {
    const findDisc = (row: number): Piece => {
      const position = u / diameter + row / 2;
      const along = (getFraction(position) - 0.5) * diameter;
      const across = v - row * rowHeight * diameter;
      const edgeDistance = diameter / 2 - Math.hypot(along, across);
      return { along, across, edgeDistance, random: hashCell(Math.floor(position), row) };
    };
    const row = Math.floor(v / diameter / rowHeight);
    const upper = findDisc(row);
    const lower = findDisc(row + 1);
    return upper.edgeDistance > lower.edgeDistance ? upper : lower;
  };
}
