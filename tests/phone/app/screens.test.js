import { launchApp, press, sharePicture } from "./launchApp.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { load } from "../library/node.js";

const { drawMeme } = load("./tests/support/drawMeme.js");

test("search, collections, premium and deletion draw with native components", async () => {
  await launchApp();
  await press("Start");
  sharePicture(await drawMeme("cat"));
  await press("New collection");
  fireEvent.changeText(screen.getByLabelText("Name"), "Pets");
  await press("Create");
  await screen.findByRole("checkbox", { name: "Pets", checked: true });
  await press("Save");

  fireEvent.changeText(screen.getByTestId("search-input"), "kedi");
  expect(await screen.findByLabelText("Matched tag: cat")).toBeVisible();

  fireEvent.press(screen.getByLabelText("Collections"));
  expect(await screen.findByText("1 item")).toBeVisible();

  fireEvent.press(screen.getByLabelText("Settings"));
  await press("Get Premium");
  await press("Weekly · $1.99");
  await screen.findByText(/^Weekly, until/);

  await press("Delete all data");
  fireEvent.changeText(await screen.findByLabelText("Type DELETE to confirm"), "DELETE");
  await press("Delete everything");
  expect(await screen.findByText(/^Nothing saved yet/)).toBeVisible();
});
