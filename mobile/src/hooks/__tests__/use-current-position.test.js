import { act, renderHook } from "@testing-library/react-native";
import * as Location from "expo-location";

import { useCurrentPosition } from "@/hooks/use-current-position";

async function renderPosition(permission, durationMs = 0) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: permission });
  const { result } = renderHook(() => useCurrentPosition());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status: "granted" });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 32, longitude: 35 } });
});

test("it does not prompt by itself", async () => {
  const result = await renderPosition("undetermined");

  expect(result.current.status).toBe("undetermined");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("requestPosition prompts and then reads the position", async () => {
  const result = await renderPosition("undetermined");
  await act(() => result.current.requestPosition());

  expect(result.current).toMatchObject({ status: "ready", position: { lat: 32, lon: 35 } });
});

test("a position that never arrives times out", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = await renderPosition("granted", 10_000);

  expect(result.current).toMatchObject({ status: "unavailable", position: null });
});
