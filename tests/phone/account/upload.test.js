import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";
import PhoneFormData from "react-native/Libraries/Network/FormData";
import { requestTags } from "../../../services/tagging/requestTags";

// Jest has Node's FormData. A phone has React Native's, as Expo patches it.
const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
globalThis.FormData = installFormDataPatch(PhoneFormData);

test("expo/fetch can encode the upload, with frames that are expo-file-system files", async () => {
  // Such a file is not a Blob; it has a name, a type and bytes().
  const bytes = async () => new TextEncoder().encode("JPEG BYTES");
  const frames = [{ name: "frame-1.jpg", type: "image/jpeg", bytes }];
  let sent;
  async function authorisedFetch(path, { body }) {
    sent = new TextDecoder().decode((await convertFormDataAsync(body)).body);
    return { ok: true, json: async () => ({ tags: [] }) };
  }
  const device = { clock: { now: Date.now, setTimeout, clearTimeout } };
  const request = { frames, linkTitle: "şaşkın kedi", tier: "advanced", language: "tr" };

  const outcome = await requestTags({ device, account: { authorisedFetch } }, request);
  expect(outcome.kind).toBe("tagged");
  expect(sent).toContain('name="maxTags"\r\n\r\n25\r\n');
  expect(sent).toContain('name="linkTitle"\r\n\r\nşaşkın kedi\r\n');
  expect(sent).toMatch(/name="frames"; filename="frame-1.jpg"\r\n.*\r\n\r\nJPEG BYTES\r\n/);
});
