import { clamp } from '../../src/utils/clamp';
import { SAMPLE_DURATION_SEC, SAMPLE_EVENTS } from './timeline';

export type Point = [x: number, y: number];

export interface Player {
  position: Point;
  shirtColor: string;
}

interface Waypoint {
  timeSec: number;
  position: Point;
}

const ballWaypoints: Waypoint[] = [
  { timeSec: 0, position: [0.2, 0.5] },
  ...SAMPLE_EVENTS.flatMap(
    ({ timeSec, ballPosition }, eventIndex): Waypoint[] => {
      const wingY = eventIndex % 2 === 0 ? 0.8 : 0.2;
      return [
        { timeSec: timeSec - 9, position: [0.2, 0.5] },
        { timeSec: timeSec - 6, position: [0.32, wingY] },
        { timeSec: timeSec - 3, position: [0.5, 1 - wingY] },
        { timeSec: timeSec - 0.6, position: [ballPosition[0] * 0.72, 0.55] },
        { timeSec, position: ballPosition },
        { timeSec: timeSec + 2.5, position: ballPosition },
      ];
    },
  ),
  { timeSec: SAMPLE_DURATION_SEC, position: [0.2, 0.5] },
];

export function getBallPosition(timeSec: number): Point {
  const nextIndex = ballWaypoints.findIndex(
    waypoint => waypoint.timeSec > timeSec,
  );
  const from = ballWaypoints[nextIndex - 1];
  const to = ballWaypoints[nextIndex];
  if (from === undefined || to === undefined) {
    return [0.2, 0.5];
  }
  const progress = (timeSec - from.timeSec) / (to.timeSec - from.timeSec);
  const easedProgress = 1 - (1 - progress) ** 2;
  return [
    from.position[0] + (to.position[0] - from.position[0]) * easedProgress,
    from.position[1] + (to.position[1] - from.position[1]) * easedProgress,
  ];
}

const formation: Point[] = [
  [0.15, 0.3],
  [0.3, 0.55],
  [0.25, 0.85],
  [0.5, 0.2],
  [0.55, 0.9],
  [0.62, 0.45],
  [0.72, 0.75],
  [0.8, 0.25],
];

/** Outfield players drift from their formation positions toward the ball, slightly behind it. */
export function getPlayers(timeSec: number): Player[] {
  const [ballX, ballY] = getBallPosition(timeSec - 0.4);
  const outfieldPlayers = formation.map(([x, y], playerIndex): Player => {
    const attraction = 0.2 + (playerIndex % 3) * 0.22;
    return {
      position: [
        x +
          (Math.min(ballX, 0.85) - x) * attraction +
          0.02 * Math.sin(timeSec + playerIndex),
        y + (ballY - y) * attraction * 0.6,
      ],
      shirtColor: playerIndex % 2 === 0 ? '#EF5350' : '#F5F7FA',
    };
  });
  const goalkeeper: Player = {
    position: [0.96, clamp(ballY, 0.44, 0.52)],
    shirtColor: '#F2CE6B',
  };
  return [...outfieldPlayers, goalkeeper].sort(
    (first, second) => first.position[1] - second.position[1],
  );
}
