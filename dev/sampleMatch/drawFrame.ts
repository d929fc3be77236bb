import { formatPreciseOffset } from '../../src/utils/formatOffset';
import { getBallPosition, getPlayers, type Player, type Point } from './motion';
import {
  FRAME_COUNTER,
  SAMPLE_EVENTS,
  SAMPLE_FRAME_RATE,
  SAMPLE_HEIGHT,
  SAMPLE_WIDTH,
} from './timeline';

const HORIZON_Y = 250;

/** Projects a pitch position, whose y runs from the far touchline to the near one. */
function projectPoint([x, y]: Point): Point {
  return [SAMPLE_WIDTH / 2 + (x - 0.5) * (880 + y * 420), 300 + y * 380];
}

function formatPoints(points: Point[]): string {
  return points.map(point => projectPoint(point).join(',')).join(' ');
}

function drawPitch(): string {
  const stripes = Array.from({ length: 10 }, (_, stripeIndex) => {
    const left = -0.45 + stripeIndex * 0.2;
    const points = formatPoints([
      [left, -0.13],
      [left + 0.1, -0.13],
      [left + 0.1, 1.2],
      [left, 1.2],
    ]);
    return `<polygon points="${points}" fill="#3A9857"/>`;
  });
  const lines: Point[][] = [
    [
      [-0.5, 0],
      [1, 0],
      [1, 1],
      [-0.5, 1],
    ],
    [
      [1, 0.18],
      [0.72, 0.18],
      [0.72, 0.82],
      [1, 0.82],
    ],
    [
      [0.12, 0],
      [0.12, 1],
    ],
  ];
  const [farPostX, farPostY] = projectPoint([1, 0.36]);
  const [nearPostX, nearPostY] = projectPoint([1, 0.62]);
  return `
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2B3763"/><stop offset="1" stop-color="#D08B68"/></linearGradient>
    <rect width="${SAMPLE_WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
    <rect y="${HORIZON_Y - 50}" width="${SAMPLE_WIDTH}" height="50" fill="#1C2633"/>
    <rect y="${HORIZON_Y}" width="${SAMPLE_WIDTH}" height="${SAMPLE_HEIGHT}" fill="#2F8C4B"/>
    ${stripes.join('')}
    ${lines.map(line => `<polyline points="${formatPoints(line)}" fill="none" stroke="#CFE8D5" stroke-width="3"/>`).join('')}
    <path d="M${farPostX} ${farPostY}v-110L${nearPostX} ${nearPostY - 125}v125h60v-105L${farPostX + 60} ${farPostY - 95}z" fill="#FFFFFF30"/>
    <path d="M${farPostX} ${farPostY}v-110L${nearPostX} ${nearPostY - 125}v125" fill="none" stroke="#FFF" stroke-width="7"/>`;
}

function drawPlayer({ position, shirtColor }: Player): string {
  const [x, y] = projectPoint(position).map(Math.round);
  return `<g transform="translate(${x} ${y}) scale(${0.85 + position[1] * 0.55})">
    <ellipse rx="18" ry="5" fill="#1F5E34"/>
    <rect x="-9" y="-24" width="18" height="24" rx="3" fill="#1C2633"/>
    <rect x="-12" y="-56" width="24" height="36" rx="9" fill="${shirtColor}"/>
    <circle cy="-66" r="9" fill="#E3B08B"/></g>`;
}

function drawText(
  text: string,
  y: number,
  fontSize: number,
  color: string,
): string {
  return `<text x="${SAMPLE_WIDTH / 2}" y="${y}" font-family="Inter-Bold" font-size="${fontSize}" fill="${color}"
    text-anchor="middle" style="font-variant-numeric: tabular-nums">${text}</text>`;
}

function drawScoreboard(frameIndex: number): string {
  const { x, y, cellSize, bitCount } = FRAME_COUNTER;
  const lamps = Array.from({ length: bitCount }, (_, bitIndex) =>
    (frameIndex >> bitIndex) & 1
      ? `<rect x="${x + bitIndex * cellSize}" y="${y}" width="${cellSize}" height="${cellSize}" fill="#88C0D0"/>`
      : '',
  );
  return `<rect x="${x - 16}" y="32" width="${bitCount * cellSize + 32}" height="96" rx="16" fill="#0C1118"/>
    ${drawText(formatPreciseOffset((frameIndex * 1000) / SAMPLE_FRAME_RATE), 82, 44, '#FFF')}${lamps.join('')}`;
}

/** Returns the SVG markup of one frame. */
export function drawFrame(frameIndex: number): string {
  const timeSec = frameIndex / SAMPLE_FRAME_RATE;
  const [ballX, ballY] = projectPoint(getBallPosition(timeSec)).map(Math.round);
  const event = SAMPLE_EVENTS.find(
    candidate =>
      timeSec >= candidate.timeSec && timeSec < candidate.timeSec + 2.5,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SAMPLE_WIDTH}" height="${SAMPLE_HEIGHT}">
    ${drawPitch()}${getPlayers(timeSec).map(drawPlayer).join('')}
    <circle cx="${ballX}" cy="${ballY}" r="11" fill="#FFF" transform="translate(0 -10)"/>
    ${drawScoreboard(frameIndex)}
    ${event ? drawText(`${event.tagName.toUpperCase()}!`, HORIZON_Y - 11, 40, '#F2CE6B') : ''}</svg>`;
}
