import { MINUTE_MS, SECOND_MS } from "@kavli/rules/time";
import { fireEvent, screen } from "expo-router/testing-library";

import { failWithNetworkError, respondWithError } from "../../../../../test/mobile/fake-api.js";
import {
  advanceTime,
  renderApp,
  TEST_SESSION,
  TEST_USER
} from "../../../../../test/mobile/render.js";

const SIGNED_OUT = { status: "signedOut" };

async function submitPhone(text, response = {}) {
  const result = await renderApp({ session: SIGNED_OUT, api: { "POST /auth/otp": response } });
  fireEvent.changeText(screen.getByLabelText("Mobile number"), text);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  await advanceTime();
  return result;
}

async function submitCode(text, response) {
  const api = { "POST /auth/verify": response, "POST /auth/otp": {} };
  const result = await renderApp({ url: "/verify?phone=0501234567", session: SIGNED_OUT, api });
  fireEvent.changeText(screen.getByLabelText("Sign-in code"), text);
  await advanceTime();
  return result;
}

const rejectCode = (details) =>
  respondWithError(400, "wrong_code", "That code is not right", details);

describe("Welcome", () => {
  test.each(["0501234567", "٠٥٠١٢٣٤٥٦٧", "\u202a+972 50-123-4567\u202c"])(
    "reads %j as the same number",
    async (text) => {
      const { requests } = await submitPhone(text);

      expect(requests[0].body).toEqual({ phone: "+972501234567" });
      expect(screen).toHavePathname("/verify");
    }
  );

  test("explains a number that is not a mobile number, and sends nothing", async () => {
    const { requests } = await submitPhone("031234567");

    expect(screen.getByText(/Enter an Israeli mobile number/)).toBeVisible();
    expect(requests).toEqual([]);
  });

  test("shows a lockout with its remaining time", async () => {
    await submitPhone(
      "0501234567",
      respondWithError(429, "sign_in_locked", "Sign-in is locked", { retryAfterSeconds: 90 })
    );

    expect(screen.getByText("Sign-in is locked")).toBeVisible();
    expect(screen.getByText(/Try again in .1:30/)).toBeVisible();
  });
});

describe("the code screen", () => {
  test.each(["123456", "١٢٣٤٥٦", "\u200f123 456", "123-456"])(
    "reads %j as the same code",
    async (text) => {
      const { requests } = await submitCode(text, rejectCode({ triesLeft: 4 }));

      expect(requests[0].body).toEqual({ phone: "+972501234567", code: "123456" });
    }
  );

  test("opens Home for a returning rider", async () => {
    await submitCode("123456", TEST_SESSION);

    expect(screen).toHavePathname("/");
  });

  test("opens Profile setup for a new rider", async () => {
    await submitCode("123456", { ...TEST_SESSION, user: { ...TEST_USER, firstName: null } });

    expect(screen).toHavePathname("/profile-setup");
  });

  test("shows the tries left after a wrong code, and clears it", async () => {
    await submitCode("123456", rejectCode({ triesLeft: 3 }));

    expect(screen.getByText("3 tries left")).toBeVisible();
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
  });

  test("keeps the code when the server is unreachable", async () => {
    await submitCode("123456", failWithNetworkError);

    expect(screen.getByText(/could not reach Kavli/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Sign in" })).toBeEnabled();
  });

  test("disables the input for as long as the lockout lasts", async () => {
    await submitCode("123456", rejectCode({ triesLeft: 0, retryAfterSeconds: 600 }));

    await advanceTime(9 * MINUTE_MS);
    expect(screen.getByText(/Try again in .1:00/)).toBeVisible();
    expect(screen.getByLabelText("Sign-in code")).toBeDisabled();

    await advanceTime(MINUTE_MS);
    expect(screen.getByLabelText("Sign-in code")).toBeEnabled();
  });

  test("names the cause of a lockout", async () => {
    await submitCode("123456", rejectCode({ triesLeft: 0, retryAfterSeconds: 600 }));

    expect(screen.getByText("Too many wrong codes")).toBeVisible();
  });

  test("empties the boxes when a lockout starts", async () => {
    await submitCode("123456", rejectCode({ triesLeft: 0, retryAfterSeconds: 600 }));

    expect(screen.queryByText("6")).toBeNull();
  });

  test("offers a new code after 30 seconds", async () => {
    const { requests } = await submitCode("1", failWithNetworkError);
    expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

    await advanceTime(30 * SECOND_MS);
    fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));

    expect(await screen.findByText("We sent you a new code")).toBeVisible();
    expect(requests).toMatchObject([{ path: "/auth/otp", body: { phone: "+972501234567" } }]);
  });
});
