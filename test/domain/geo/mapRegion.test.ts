import { buildRegionBetween } from "@/domain/geo/mapRegion";

test("centres the region between the two positions", () => {
  expect(buildRegionBetween({ lat: 35, lng: 139 }, { lat: 36, lng: 140 }).center).toEqual({
    lat: 35.5,
    lng: 139.5,
  });
});

test("gives identical positions a region 240 m across", () => {
  const position = { lat: 35, lng: 139 };

  expect(buildRegionBetween(position, position).latitudeSpan).toBeCloseTo(0.00216, 5);
});
