import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, renderApp, TEST_USER } from "../../../../../test/mobile/render.js";

const NEW_USER = { ...TEST_USER, firstName: null, lastName: null, nationalId: null, email: null };
const SAVE_API = { "PUT /me": ({ body }) => ({ user: { ...TEST_USER, ...body } }) };

const listSavedProfiles = (requests) =>
  requests.filter(({ method }) => method === "PUT").map(({ body }) => body);

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(500);
}

async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function submitSetup({ nationalId = "123456782", api = SAVE_API } = {}) {
  const result = await renderApp({ session: { user: NEW_USER }, api });
  await enterText("First name", "Test");
  await enterText("Last name", "Rider");
  await enterText("ID number", nationalId);
  await enterText("E-mail", "rider@kavli.example");
  await pressButton("Continue");
  return result;
}

async function openProfileEditor(user) {
  const result = await renderApp({ session: { user }, api: { ...SAVE_API, "GET /me": { user } } });
  act(() => router.push("/settings/profile"));
  await advanceTime();
  return result;
}

describe("Profile setup", () => {
  test("leads to Add card, which can be skipped", async () => {
    await submitSetup();
    expect(screen).toHavePathname("/add-card");

    await pressButton("Not now");
    expect(screen).toHavePathname("/");
  });

  test.each(["١٢٣٤٥٦٧٨٢", "\u200f12345678-2 "])(
    "reads the ID %j as its digits",
    async (nationalId) => {
      const { requests } = await submitSetup({ nationalId });

      expect(listSavedProfiles(requests)).toMatchObject([{ nationalId: "123456782" }]);
    }
  );

  test("refuses an ID with a wrong check digit", async () => {
    const { requests } = await submitSetup({ nationalId: "123456789" });

    expect(screen.getByText(/Enter a valid ID number/)).toBeVisible();
    expect(listSavedProfiles(requests)).toEqual([]);
  });

  test("keeps the input after a failed save", async () => {
    await submitSetup({ api: {} });

    expect(screen.getByText(/could not reach Kavli/)).toBeVisible();
    expect(screen.getByLabelText("Last name")).toHaveDisplayValue("Rider");
  });

  test("lets the rider start again with another number", async () => {
    await renderApp({ session: { user: NEW_USER } });
    await pressButton("Use another number");

    expect(screen).toHavePathname("/welcome");
  });
});

describe("editing a profile", () => {
  test("asks before leaving unsaved changes", async () => {
    await openProfileEditor(TEST_USER);
    await enterText("Last name", "Changed");

    await pressButton("Back");
    expect(screen).toHavePathname("/settings/profile");

    await pressButton("Leave");
    expect(screen).toHavePathname("/");
  });

  test("asks before a change ends an approved discount", async () => {
    const { requests } = await openProfileEditor({
      ...TEST_USER,
      profile: "student",
      profileStatus: "approved"
    });
    await enterText("ID number", "000000018");

    await pressButton("Save");
    expect(listSavedProfiles(requests)).toEqual([]);

    await pressButton("Save anyway");
    expect(listSavedProfiles(requests)).toMatchObject([{ nationalId: "000000018" }]);
  });
});
