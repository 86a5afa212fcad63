import { AppState } from "react-native";
import pace from "../../../platform/pace.js";

// Fake timers never fire by themselves, as Android's do not in the background.
jest.useFakeTimers();

test("long work goes on when the app leaves the screen, even in the middle of a pause", async () => {
  AppState.currentState = "active";
  const pausing = pace();
  expect(jest.getTimerCount()).toBe(1);

  AppState.currentState = "background";
  AppState.addEventListener.mock.lastCall[1]("background");
  await pausing;
  jest.advanceTimersByTime(1000);
  await pace();
  expect(jest.getTimerCount()).toBe(0);
});
