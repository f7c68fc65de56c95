import fc from 'fast-check';
import {
  doesRectOverlapCircle,
  doRectsOverlap,
  getDistance,
  isRectInside,
} from './geometry';
import {computeMapLayout, findArchetypeAt} from './mapLayout';
import {FULL_VIEWPORT, zoomViewport} from './viewport';

const SIZE = {width: 320, height: 440};
const HOG = {
  archetype: 'Hog Cycle',
  avgElixir: 2.6,
  threeCrownRate: 0.1,
  usage: 0.2,
};
const GOLEM = {
  archetype: 'Golem',
  avgElixir: 4.3,
  threeCrownRate: 0.5,
  usage: 0.05,
};

const createFractionArbitrary = () =>
  fc.double({min: 0.001, max: 1, noNaN: true});
const layoutArbitrary = fc
  .tuple(
    fc.array(
      fc.record({
        avgElixir: fc.double({min: 2, max: 5, noNaN: true}),
        threeCrownRate: createFractionArbitrary(),
        usage: createFractionArbitrary(),
      }),
      {minLength: 1, maxLength: 30, size: 'max'},
    ),
    fc.double({min: 1, max: 6, noNaN: true}),
  )
  .map(([stats, zoom]) =>
    computeMapLayout(
      stats.map((stat, index) => ({...stat, archetype: `Archetype ${index}`})),
      SIZE,
      zoomViewport(FULL_VIEWPORT, zoom, {x: 160, y: 220}, SIZE),
    ),
  );

describe('computeMapLayout', () => {
  it('puts more elixir to the right and more three-crown wins higher', () => {
    const [hog, golem] = computeMapLayout(
      [HOG, GOLEM],
      SIZE,
      FULL_VIEWPORT,
    ).bubbles;

    expect(golem.x).toBeGreaterThan(hog.x);
    expect(golem.y).toBeLessThan(hog.y);
  });

  it('makes the area of a bubble proportional to usage', () => {
    const [hog, golem] = computeMapLayout(
      [HOG, GOLEM],
      SIZE,
      FULL_VIEWPORT,
    ).bubbles;

    expect((hog.radius / golem.radius) ** 2).toBeCloseTo(4);
  });

  it('centres a single archetype', () => {
    expect(computeMapLayout([HOG], SIZE, FULL_VIEWPORT).bubbles).toMatchObject([
      {x: expect.closeTo(160), y: expect.closeTo(220)},
    ]);
  });

  it('separates archetypes with the same figures', () => {
    const [hog, miner] = computeMapLayout(
      [HOG, {...HOG, archetype: 'Miner', usage: 0.05}],
      SIZE,
      FULL_VIEWPORT,
    ).bubbles;

    expect(getDistance(hog, miner)).toBeGreaterThan(hog.radius + miner.radius);
  });

  it('never overlaps two labels', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({labels}) => {
        const overlapping = labels.filter(label =>
          labels.some(other => other !== label && doRectsOverlap(label, other)),
        );
        expect(overlapping).toEqual([]);
      }),
      {numRuns: 30},
    );
  });

  it('keeps labels inside the map and off the bubbles', () => {
    fc.assert(
      fc.property(layoutArbitrary, ({labels, bubbles}) => {
        const misplaced = labels.filter(
          label =>
            !isRectInside(label, SIZE) ||
            bubbles.some(bubble => doesRectOverlapCircle(label, bubble)),
        );
        expect(misplaced).toEqual([]);
      }),
      {numRuns: 30},
    );
  });

  it('gives a priority archetype its label first', () => {
    const {labels} = computeMapLayout([HOG, GOLEM], SIZE, FULL_VIEWPORT, [
      'Golem',
    ]);

    expect(labels.map(label => label.name)).toEqual(['Golem', 'Hog Cycle']);
  });
});

describe('findArchetypeAt', () => {
  const layout = computeMapLayout([HOG, GOLEM], SIZE, FULL_VIEWPORT);

  it('gives a small bubble a 44 px target', () => {
    const {x, y} = layout.bubbles[1];

    expect(findArchetypeAt(layout, {x: x - 21, y})).toBe('Golem');
  });

  it('finds an archetype by its label', () => {
    const {x, y} = layout.labels[0];

    expect(findArchetypeAt(layout, {x: x + 1, y: y + 10})).toBe('Hog Cycle');
  });

  it('finds nothing in empty space', () => {
    expect(findArchetypeAt(layout, {x: 160, y: 220})).toBeNull();
  });
});
