import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createFileService } from "@/services/device/fileService";
import { createImageSharing } from "@/services/device/imageSharing";

import { describeOnPlatform } from "../../support/platform";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const SHARED_IMAGE_URI = expect.stringMatching(/^file:.*\/shared\/hirudoki-\d+\.png$/);
const files = createFileService();
const share = jest
  .spyOn(Share, "share")
  .mockResolvedValue({ action: "sharedAction", activityType: null });
const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

/** Returns what view-shot returned: a bare path on iOS and a file URI on Android. */
async function shareCapturedView() {
  const captureFile = new File(Paths.cache, "capture.png");
  captureFile.create({ overwrite: true });
  const capture = Platform.OS === "ios" ? captureFile.uri.replace("file://", "") : captureFile.uri;
  jest.mocked(captureRef).mockResolvedValue(capture);

  await createImageSharing().shareView({ current: null }, "Udon at Seto");
  return capture;
}

afterEach(() => files.deleteTemporaryFiles());

describeOnPlatform("ios", () => {
  test("sends the image and the text through React Native's Share", async () => {
    await shareCapturedView();

    expect(share.mock.calls).toEqual([[{ message: "Udon at Seto", url: SHARED_IMAGE_URI }]]);
  });
});

describeOnPlatform("android", () => {
  test("sends the image through expo-sharing", async () => {
    await shareCapturedView();

    expect(shareAsync).toHaveBeenCalledWith(SHARED_IMAGE_URI, { mimeType: "image/png" });
  });
});

test("releases the capture under the path that view-shot returned", async () => {
  const capture = await shareCapturedView();

  expect(releaseCapture).toHaveBeenCalledWith(capture);
});

test("shares a JSON file with its type", async () => {
  await files.shareJsonFile("backup.json", "{}");

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/shared\/backup\.json$/), {
    mimeType: "application/json",
    UTI: "public.json",
  });
});

test("a second export under the same name replaces the first", async () => {
  await files.shareJsonFile("backup.json", '{"export":"first and longer"}');

  await files.shareJsonFile("backup.json", '{"export":2}');

  expect(await getSharedFile().text()).toBe('{"export":2}');
});

test("deletes the shared files", async () => {
  await files.shareJsonFile("backup.json", "{}");

  await files.deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});

test("picks a file of any type and reports its size", async () => {
  await files.shareJsonFile("backup.json", "{}");
  const pickFileAsync = jest
    .spyOn(File, "pickFileAsync")
    .mockResolvedValue({ result: getSharedFile(), canceled: false } as never);

  expect(await files.pickFile()).toMatchObject({ sizeBytes: 2 });
  expect(pickFileAsync).toHaveBeenCalledWith({ mimeTypes: "*/*" });
});

test("returns null when the picker is cancelled", async () => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ result: null, canceled: true } as never);

  expect(await files.pickFile()).toBeNull();
});
