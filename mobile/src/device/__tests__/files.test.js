import { files } from "@/device/files";

afterEach(() => files.deleteFile("part.json"));

test("a missing file reads as null", async () => {
  expect(await files.readText("part.json")).toBeNull();
});

test("a second write replaces the text", async () => {
  await files.writeText("part.json", "first");
  await files.writeText("part.json", "תחנה");

  expect(await files.readText("part.json")).toBe("תחנה");
});

test("a write leaves no temporary file", async () => {
  await files.writeText("part.json", "first");

  expect(await files.listFiles()).toEqual(["part.json"]);
});

test("a deleted file is no longer listed", async () => {
  await files.writeText("part.json", "first");
  await files.deleteFile("part.json");

  expect(await files.listFiles()).toEqual([]);
});
