import { createStraightLineRouter } from "@/services/places/straightLineRouter";

test("returns a straight line with its distance and walking time", async () => {
  const from = { lat: 35, lng: 139 };
  const to = { lat: 35.01, lng: 139 };

  expect(await createStraightLineRouter().walk(from, to)).toEqual({
    path: [from, to],
    distanceM: expect.closeTo(1112, 0),
    walkMin: 14,
  });
});
