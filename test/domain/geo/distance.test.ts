import { calculateDistanceM, calculateWalkMinutes } from "@/domain/geo/distance";

test("measures one degree of latitude as 111,195 m", () => {
  expect(calculateDistanceM({ lat: 35, lng: 139 }, { lat: 36, lng: 139 })).toBeCloseTo(111_195, 0);
});

test("measures one degree of longitude at 60° north as 55,597 m", () => {
  expect(calculateDistanceM({ lat: 60, lng: 139 }, { lat: 60, lng: 140 })).toBeCloseTo(55_597, 0);
});

test.each([
  [0, 1],
  [80, 1],
  [81, 2],
  [410, 6],
])("a walk of %i m takes %i min", (distanceM, expectedMinutes) => {
  expect(calculateWalkMinutes(distanceM)).toBe(expectedMinutes);
});
