import * as MailComposer from "expo-mail-composer";
import { fireEvent, screen, within } from "expo-router/testing-library";
import { Linking } from "react-native";

import { CardsScreen } from "@/screens/account/cards-screen";
import { DeleteAccountScreen } from "@/screens/account/delete-account-screen";
import { HelpScreen } from "@/screens/account/help-screen";
import { NotificationsScreen } from "@/screens/account/notifications-screen";
import { ProfileScreen } from "@/screens/account/profile-screen";

import { respondWithError } from "../../../../../test/mobile/fake-api.js";
import {
  advanceTime,
  renderApp,
  renderScreen,
  TEST_USER
} from "../../../../../test/mobile/render.js";

jest.mock("expo-mail-composer", () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

const CARD = {
  id: "1",
  brandLast4: "Visa 4242",
  cardType: "credit",
  expiry: "12/30",
  status: "active",
  isDefault: true
};

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(500);
}

describe("profile", () => {
  test("a rejection shows its reason and offers to apply again", async () => {
    const user = {
      ...TEST_USER,
      profile: "student",
      profileStatus: "rejected",
      profileReason: "Not enrolled"
    };
    await renderScreen(<ProfileScreen />, { api: { "GET /me": { user } } });

    expect(screen.getByText(/Reason: .Not enrolled/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Save and apply again" })).toBeVisible();
  });
});

describe("cards", () => {
  async function removeCardWithBalance() {
    const api = {
      "GET /cards": { cards: [CARD] },
      "DELETE /cards/1": respondWithError(409, "replacement_card_required", "Add another card")
    };
    await renderScreen(<CardsScreen />, { api });
    await pressButton(/Remove .Visa 4242/);
    await pressButton("Remove card");
  }

  test("a refused removal leads to Add card", async () => {
    await removeCardWithBalance();
    fireEvent.press(
      within(screen.getAllByLabelText(/Remove .Visa 4242.\?/)[0]).getByLabelText("Add card")
    );

    expect(screen).toHavePathname("/add-card");
  });

  test("a refused removal shows the server's reason", async () => {
    await removeCardWithBalance();

    expect(screen.getByText("Add another card")).toBeOnTheScreen();
  });

  test("a declined card cannot be made the default", async () => {
    const cards = [{ ...CARD, status: "declined", isDefault: false }];
    await renderScreen(<CardsScreen />, { api: { "GET /cards": { cards } } });

    expect(screen.getByText("Declined")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Make default" })).toBeNull();
  });
});

describe("notifications", () => {
  async function switchSurveysOff(routes) {
    const api = { "GET /me": { user: TEST_USER }, ...routes };
    await renderScreen(<NotificationsScreen />, { api });
    fireEvent(screen.getByLabelText("Surveys"), "valueChange", false);
    await advanceTime(100);
  }

  test("a switch shows the value that the server saved", async () => {
    await switchSurveysOff({
      "PATCH /me/settings": ({ body }) => ({
        user: { ...TEST_USER, notifications: { ...TEST_USER.notifications, ...body.notifications } }
      })
    });

    expect(screen.getByLabelText("Surveys")).toHaveProp("value", false);
  });

  test("a failed save restores the switch and shows the error", async () => {
    await switchSurveysOff();

    expect(screen.getByLabelText("Surveys")).toHaveProp("value", true);
    expect(screen.getByText(/We could not reach Kavli/)).toBeVisible();
  });

  test("a denied permission links to the system settings", async () => {
    const push = { getPermission: async () => "denied" };
    const { device } = await renderScreen(<NotificationsScreen />, { device: { push } });
    await pressButton("Open settings");

    expect(device.openSystemSettings).toHaveBeenCalled();
  });
});

describe("help", () => {
  test("a question expands to its answer", async () => {
    await renderScreen(<HelpScreen />);
    await pressButton("Can I pay with no signal?");

    expect(screen.getByText(/at least once every 7 days/)).toBeVisible();
  });

  test("the composer opens with the support address", async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(true);
    await renderScreen(<HelpScreen />);
    await pressButton("E-mail support");

    expect(MailComposer.composeAsync.mock.lastCall[0].recipients).toEqual([
      "support@kavli.example"
    ]);
  });

  test("a phone without a mail app says where to write", async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(false);
    Linking.openURL.mockRejectedValueOnce(new Error("No handler for mailto:"));
    await renderScreen(<HelpScreen />);
    await pressButton("E-mail support");

    expect(screen.getByText(/No mail app opened/)).toBeVisible();
  });
});

describe("deletion", () => {
  test("a refusal links to the bill", async () => {
    const api = {
      "GET /me/deletion": { refusal: { code: "period_unsettled", message: "Unpaid" } }
    };
    await renderApp({ url: "/account", api });
    await pressButton("Delete account");
    await advanceTime(100);
    await pressButton("See your bill");

    expect(screen).toHavePathname("/trips");
  });

  test("a refusal for an undecided dispute links to the rider's feedback", async () => {
    const refusal = { code: "dispute_undecided", message: "Under review" };
    await renderScreen(<DeleteAccountScreen />, { api: { "GET /me/deletion": { refusal } } });
    await advanceTime(100);
    await pressButton("See your dispute");

    expect(screen).toHavePathname("/feedback");
  });

  test("it is disabled while the server is unreachable", async () => {
    await renderScreen(<DeleteAccountScreen />);

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });
});
