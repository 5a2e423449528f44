import { getFallAt, interpolatePosition } from './timeline';

const POSITIONS = [
  { tMs: 1000, x: 0, y: 0, z: 0.25 },
  { tMs: 2000, x: 0.01, y: 0, z: 0.15 },
  { tMs: 5000, x: 0.01, y: 0, z: 0 },
];

describe('interpolatePosition', () => {
  it('interpolates between unevenly spaced samples', () => {
    expect(interpolatePosition(POSITIONS, 3000)?.z).toBeCloseTo(0.1);
  });

  it('holds the ends outside the track', () => {
    expect(interpolatePosition(POSITIONS, 0)?.z).toBe(0.25);
    expect(interpolatePosition(POSITIONS, 9000)?.z).toBe(0);
  });
});

describe('getFallAt', () => {
  it('draws only the part of the trajectory that the ball has passed', () => {
    const { trajectory, strobePositions } = getFallAt(POSITIONS, 2100);

    expect(trajectory.visibleCount).toBe(2);
    expect(strobePositions.map(({ z }) => z)).toEqual([0.25, 0.2, 0.15].map((z) => expect.closeTo(z)));
  });

  it('has no ball for an empty track', () => {
    expect(getFallAt([], 0)).toMatchObject({ ball: null, strobePositions: [] });
  });
});
