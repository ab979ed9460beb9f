import fc from 'fast-check';

import { computeMagneticAzimuthDeg, computeMagneticField } from '@/lib/geo/magneticAzimuth';
import { MID_2027 } from '@/test/fixtures/clock';

import { computeGuidance } from './guidance';
import { INITIAL_COMPASS_STATE } from './watchCompass';

function getGuidance(magneticHeadingDeg: number, declinationDeg: number, trueAzimuthDeg: number) {
  return computeGuidance(
    { ...INITIAL_COMPASS_STATE, magneticHeadingDeg },
    {
      trueAzimuthDeg,
      magneticField: { declinationDeg, compassReliability: 'normal', isModelExpired: false },
    },
  );
}

test('heading 355° with a target of 5° is a turn of 10° to the right', () => {
  expect(getGuidance(355, 0, 5)).toEqual({ trueHeadingDeg: 355, turnDeg: 10, isOnBearing: false });
});

test('under an easterly declination, magnetic north is right of true north', () => {
  expect(getGuidance(0, 12, 0)).toMatchObject({ trueHeadingDeg: 12, turnDeg: -12 });
});

test('under a westerly declination, magnetic north is left of true north', () => {
  expect(getGuidance(0, -12, 0)).toMatchObject({ trueHeadingDeg: 348, turnDeg: 12 });
});

test('a phone that reads the magnetic azimuth has no turn left, anywhere on earth', () => {
  const createAngle = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const positions = fc.record({ lat: createAngle(-90, 90), lng: createAngle(-180, 180) });

  fc.assert(
    fc.property(positions, createAngle(0, 360), (position, trueAzimuthDeg) => {
      const { declinationDeg } = computeMagneticField(position, MID_2027);
      const headingDeg = computeMagneticAzimuthDeg(trueAzimuthDeg, position, MID_2027);
      expect(getGuidance(headingDeg, declinationDeg, trueAzimuthDeg)?.turnDeg).toBeCloseTo(0, 6);
    }),
    { seed: 1 },
  );
});
