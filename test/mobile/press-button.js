import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime } from "./render.js";

/** Presses the button with the accessible `name` once it appears, and runs the work that follows. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime();
}
