import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { layoutDirection } from "@/device/layout-direction";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => {
  reloadAppAsync.mockClear();
  jest.spyOn(I18nManager, "allowRTL");
  jest.spyOn(I18nManager, "forceRTL");
  I18nManager.isRTL = false;
});

test("the current direction needs no reload", async () => {
  await layoutDirection.apply("ltr");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("right-to-left on a left-to-right phone is forced, with a reload", async () => {
  await layoutDirection.apply("rtl");

  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("left-to-right on a right-to-left phone disallows the phone's direction", async () => {
  I18nManager.isRTL = true;
  await layoutDirection.apply("ltr");

  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a reload that had no effect is not repeated", async () => {
  await layoutDirection.apply("rtl");
  await layoutDirection.apply("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("there is no reload when its marker cannot be saved", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await layoutDirection.apply("rtl");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
