import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { act, screen } from "expo-router/testing-library";

import { changeLanguage, useLanguageStore } from "@/state/language-store";
import { StorageWriteError } from "@/state/record-storage";

import { advanceTime, relaunchApp, renderApp, TEST_USER } from "../../../../test/mobile/render.js";

const SIGNED_OUT = { status: "signedOut" };

function setSystemLanguages(...languageCodes) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

test.each([
  { system: ["iw"], saved: null, language: "he", direction: "rtl" },
  { system: ["fr", "ar"], saved: null, language: "ar", direction: "rtl" },
  { system: ["fa"], saved: null, language: "en", direction: "ltr" },
  { system: ["en"], saved: "he", language: "he", direction: "rtl" },
  { system: ["he"], saved: "en", language: "en", direction: "ltr" }
])(
  "a phone in $system with the choice $saved starts in $language, $direction",
  async ({ system, saved, language, direction }) => {
    setSystemLanguages(...system);
    const { device } = await renderApp({ session: SIGNED_OUT, language: saved });

    expect(useLanguageStore.getState().language).toBe(language);
    expect(device.layoutDirection.apply.mock.calls).toEqual([[direction]]);
  }
);

test("a chosen language and the session survive the reload for its direction", async () => {
  const { device } = await renderApp();
  await act(() => changeLanguage("he", device.layoutDirection));
  await relaunchApp({ device });

  expect(screen.getByRole("tab", { name: "בית" })).toBeSelected();
});

test("a language that cannot be saved is not applied", async () => {
  const { device } = await renderApp({ session: SIGNED_OUT });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await expect(changeLanguage("he", device.layoutDirection)).rejects.toThrow(StorageWriteError);
  expect(device.layoutDirection.apply).not.toHaveBeenCalledWith("rtl");
});

test("a language that the server does not have yet is sent once", async () => {
  const api = {
    "GET /me": { user: TEST_USER },
    "PATCH /me/settings": ({ body }) => ({ user: { ...TEST_USER, ...body } })
  };
  const { requests } = await renderApp({ language: "ru", api });
  await advanceTime(1000);

  expect(requests.filter(({ method }) => method === "PATCH")).toMatchObject([
    { body: { language: "ru" } }
  ]);
});
