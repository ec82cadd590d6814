import { range } from 'es-toolkit';

/** Plan coordinates are in millimetres, from the upper left corner. */
type Rectangle = [x: number, y: number, width: number, height: number];
type Placement = [x: number, y: number, degrees: number];

interface Room {
  name: string;
  bounds: Rectangle;
  finish: 'wood' | 'tile';
  labelPosition: [x: number, y: number];
}

export interface FloorPlan {
  title: string;
  columnLines: number[];
  rowLines: number[];
  rooms: Room[];
  windows: Rectangle[];
  doors: Placement[];
  furniture: string[];
}

const LINE_COLOR = '#2b302d';
const FONT_ATTRIBUTE = 'font-family="Noto Sans CJK KR, sans-serif"';
const FINISH_PATTERNS = `
  <pattern id="wood" width="2400" height="360" patternUnits="userSpaceOnUse"><path d="M0 0h2400v360H0z" fill="#f4ead9" stroke="none"/><path d="M0 5h2400M0 185h2400M400 0v180M1600 180v180" stroke="#dccbae" stroke-width="10"/></pattern>
  <pattern id="tile" width="400" height="400" patternUnits="userSpaceOnUse"><path d="M0 0h400v400H0z" fill="#e8f0ec" stroke="none"/><path d="M0 5h400M5 0v400" stroke="#c3d3cb" stroke-width="10"/></pattern>`;

function drawRectangle([x, y, width, height]: Rectangle, attributes = 'rx="50"'): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${attributes}/>`;
}

function drawAt([x, y, degrees]: Placement, content: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${content}</g>`;
}

function drawText(x: number, y: number, size: number, text: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" text-anchor="middle" fill="${LINE_COLOR}" stroke="none">${text}</text>`;
}

const CHAIR = `${drawRectangle([-210, -200, 420, 400], 'rx="110"')}<path d="M-210-110q210-110 420 0" fill="none"/>`;
const ROUND_TABLE = `${drawAt([-560, 0, -90], CHAIR)}${drawAt([560, 0, 90], CHAIR)}<circle r="380"/>`;
const TOILET = `<ellipse cy="400" rx="185" ry="270"/>${drawRectangle([-200, 0, 400, 190])}`;
const BASIN = `${drawRectangle([-330, 0, 660, 480])}<ellipse cy="260" rx="230" ry="150"/>`;
const BED = [
  drawRectangle([-800, 0, 1600, 2050]),
  drawRectangle([-700, 90, 620, 360]),
  drawRectangle([80, 90, 620, 360]),
  '<path d="M-800 620H800M-800 820H800"/>',
].join('');
const SOFA =
  drawRectangle([-1200, 0, 2400, 880]) +
  range(3)
    .map((index) => drawRectangle([index * 680 - 1020, 200, 680, 680]))
    .join('');
const DOOR = `<path d="M0-100h850v200H0z" fill="#fff" stroke="none"/><path d="M0 0v850A850 850 0 0 0 850 0" fill="none"/>`;

function drawLongTable(seatCount: number): string {
  const chairs = range(seatCount).map(
    (index) => drawAt([index * 750 + 375, -150, 0], CHAIR) + drawAt([index * 750 + 375, 1100, 180], CHAIR),
  );
  return chairs.join('') + drawRectangle([0, 0, seatCount * 750, 950]);
}

/** A chain of dimensions between `lines` along the x axis, with the total above it. */
function drawDimensions(lines: number[]): string {
  const drawSpan = (start: number, end: number, y: number): string =>
    `<path d="M${start} ${y}H${end}M${start} ${y - 90}v260M${end} ${y - 90}v260M${start - 55} ${y + 55}l110-110M${end - 55} ${y + 55}l110-110"/>` +
    drawText((start + end) / 2, y - 70, 190, Math.abs(end - start).toLocaleString('en-US'));
  const spans = lines.slice(1).map((end, index) => drawSpan(lines[index] ?? 0, end, -520));
  return spans.join('') + drawSpan(Math.min(...lines), Math.max(...lines), -950);
}

export function drawFloorPlan({
  title,
  columnLines,
  rowLines,
  rooms,
  windows,
  doors,
  furniture,
}: FloorPlan): string {
  const width = Math.max(...columnLines);
  const depth = Math.max(...rowLines);
  const labels = rooms.map(
    ({ name, bounds: [, , roomWidth, roomDepth], labelPosition: [x, y] }) =>
      drawText(x, y, 230, `<tspan font-weight="700">${name}</tspan>`) +
      drawText(x, y + 250, 170, `${((roomWidth * roomDepth) / 1e6).toFixed(1)} m²`),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1130" viewBox="-2000 -1700 15000 10594" ${FONT_ATTRIBUTE} stroke="${LINE_COLOR}" stroke-width="13" fill="#fff">
    ${FINISH_PATTERNS}${drawRectangle([-2000, -1700, 15000, 10600], 'stroke="none"')}
    ${rooms.map((room) => drawRectangle(room.bounds, `fill="url(#${room.finish})" stroke-width="100"`)).join('')}
    ${drawRectangle([0, 0, width, depth], 'fill="none" stroke-width="190"')}
    ${windows.map((bounds) => drawRectangle(bounds, 'fill="#dcebf3"')).join('')}
    ${doors.map((door) => drawAt(door, DOOR)).join('')}${furniture.join('')}${labels.join('')}
    ${drawDimensions(columnLines)}${drawAt([0, 0, -90], drawDimensions(rowLines.map((line) => -line)))}
    <path d="M0 8050H${width}"/>${drawText(1500, 8450, 280, title)}${drawText(width - 1700, 8450, 200, `바닥 면적 ${((width * depth) / 1e6).toFixed(1)} m² · 단위 mm`)}
  </svg>`;
}

export const FLOOR_PLANS = {
  'plan-cafe': {
    title: '카페 평면도 · 1층',
    columnLines: [0, 4200, 8400, 12000],
    rowLines: [0, 3000, 5100, 7200],
    rooms: [
      { name: '홀', bounds: [0, 0, 8400, 7200], finish: 'wood', labelPosition: [5600, 3900] },
      { name: '주방', bounds: [8400, 0, 3600, 3000], finish: 'tile', labelPosition: [10400, 1700] },
      { name: '창고', bounds: [8400, 3000, 3600, 2100], finish: 'tile', labelPosition: [10200, 4000] },
      { name: '화장실', bounds: [8400, 5100, 3600, 2100], finish: 'tile', labelPosition: [10200, 6400] },
    ],
    windows: [
      [-95, 600, 190, 2700],
      [-95, 3900, 190, 2700],
      [600, 7105, 4200, 190],
    ],
    doors: [
      [6650, 7200, 180],
      [8400, 1900, -90],
      [8400, 4500, -90],
      [8400, 6600, -90],
    ],
    furniture: [
      drawRectangle([3600, 100, 4200, 600]),
      drawRectangle([3600, 1650, 3700, 800], 'rx="380"'),
      drawRectangle([8500, 100, 3400, 650]),
      drawRectangle([11350, 3150, 550, 1800]),
      ...range(4).map((index) => drawAt([4300 + index * 750, 2780, 0], '<circle r="180"/>')),
      ...range(4).map((index) => drawAt([1300, 1000 + index * 1700, 0], ROUND_TABLE)),
      drawAt([3000, 5000, 0], drawLongTable(3)),
      drawAt([7300, 4700, 90], ROUND_TABLE),
      drawAt([11900, 6300, 90], TOILET),
      drawAt([10200, 5160, 0], BASIN),
    ],
  },
  'plan-office': {
    title: '오피스 평면도 · 3층',
    columnLines: [0, 3900, 7800, 12000],
    rowLines: [0, 4200, 7200],
    rooms: [
      { name: '업무 공간', bounds: [0, 0, 7800, 7200], finish: 'wood', labelPosition: [5400, 4300] },
      { name: '회의실', bounds: [7800, 0, 4200, 4200], finish: 'wood', labelPosition: [10200, 3500] },
      { name: '탕비실', bounds: [7800, 4200, 4200, 3000], finish: 'tile', labelPosition: [9600, 4900] },
    ],
    windows: [
      [-95, 500, 190, 1800],
      [-95, 2700, 190, 1800],
      [-95, 4900, 190, 1800],
      [8500, -95, 2800, 190],
    ],
    doors: [
      [6900, 7200, 180],
      [7800, 3900, -90],
      [7800, 5500, -90],
    ],
    furniture: [
      drawAt([700, 950, 0], drawLongTable(4)),
      drawAt([4300, 950, 0], drawLongTable(4)),
      drawAt([700, 3300, 0], drawLongTable(4)),
      drawAt([8800, 1300, 0], drawLongTable(3)),
      drawAt([2100, 7050, 180], SOFA),
      drawAt([2100, 5500, 0], '<circle r="420"/>'),
      drawRectangle([11300, 4300, 600, 2800]),
      drawAt([11850, 5300, 90], BASIN),
      drawAt([9600, 6300, 0], ROUND_TABLE),
    ],
  },
  'plan-apartment': {
    title: '주거 평면도 · 기준층',
    columnLines: [0, 3600, 8400, 12000],
    rowLines: [0, 3000, 7200],
    rooms: [
      { name: '거실 · 주방', bounds: [3600, 0, 4800, 7200], finish: 'wood', labelPosition: [6000, 3900] },
      { name: '안방', bounds: [0, 3000, 3600, 4200], finish: 'wood', labelPosition: [1500, 3600] },
      { name: '욕실', bounds: [0, 0, 3600, 3000], finish: 'tile', labelPosition: [1800, 1800] },
      { name: '현관', bounds: [8400, 0, 3600, 3000], finish: 'tile', labelPosition: [10200, 1700] },
      { name: '침실', bounds: [8400, 3000, 3600, 4200], finish: 'wood', labelPosition: [10500, 3600] },
    ],
    windows: [
      [600, 7105, 2400, 190],
      [4100, 7105, 3800, 190],
      [9000, 7105, 2400, 190],
      [5000, -95, 2000, 190],
    ],
    doors: [
      [3600, 3250, 90],
      [3600, 1900, 90],
      [8400, 4100, -90],
      [8400, 2700, -90],
      [12000, 1700, 90],
    ],
    furniture: [
      drawAt([120, 5400, -90], BED),
      drawAt([11880, 5400, 90], BED),
      drawAt([3700, 5700, -90], SOFA),
      drawRectangle([5100, 5100, 650, 1200], 'rx="200"'),
      drawRectangle([3700, 100, 4600, 620]),
      drawAt([5300, 160, 0], BASIN),
      drawAt([4900, 1800, 0], drawLongTable(3)),
      drawRectangle([180, 250, 800, 1700], 'rx="390"'),
      drawAt([1800, 100, 0], BASIN),
      drawAt([2900, 100, 0], TOILET),
      drawRectangle([8500, 100, 3400, 450]),
    ],
  },
} satisfies Record<string, FloorPlan>;
