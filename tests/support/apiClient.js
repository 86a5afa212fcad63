import { randomUUID } from "node:crypto";
import sharp from "sharp";

export const plainPicture = (width = 64, height = 48, background = "#d68089") =>
  sharp({ create: { width, height, channels: 3, background } });

export const plainJpeg = await plainPicture().jpeg().toBuffer();

export function tagForm({ frames = [plainJpeg], ...fields } = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  frames.forEach((frame) => form.append("frames", new Blob([frame]), "frame.jpg"));
  return form;
}

/** Calls the API at `url`. Each call resolves to `{ status, headers, body }`. */
export function apiClient(url) {
  async function call(method, path, { token, json, headers, ...init } = {}) {
    const response = await fetch(url + path, {
      method,
      body: json && JSON.stringify(json),
      headers: {
        ...(json && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers
      },
      ...init
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    const body = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body };
  }

  const signIn = (installId = randomUUID(), headers = {}) =>
    call("POST", "/auth/anonymous", { json: { installId }, headers });

  return {
    call,
    signIn,
    newToken: async () => (await signIn()).body.token,
    tag: (token, fields, init) => call("POST", "/tag", { token, body: tagForm(fields), ...init }),
    health: async () => (await call("GET", "/health")).body
  };
}
