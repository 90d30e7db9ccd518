import { normalizeWebDavUrl, validateWebDavLogin } from "./webDavLogin";

const LOGIN = { url: "https://cloud.example.com/dav/", username: "me", password: "secret" };

const getUrlError = (url: string) => validateWebDavLogin({ ...LOGIN, url }, null).url;

test.each([
  [" cloud.example.com/dav ", "https://cloud.example.com/dav/"],
  ["HTTPS://Cloud.Example.com:443", "https://cloud.example.com/"],
  ["nas.local:5006/my files//", "https://nas.local:5006/my%20files/"],
])("normalises %j to %j", (text, expected) => {
  expect(normalizeWebDavUrl(text)).toBe(expected);
});

test.each([
  "http://10.0.0.5",
  "http://172.16.0.1",
  "http://172.31.255.1",
  "http://192.168.1.20:5005/dav",
  "http://127.0.0.1",
  "http://[fd12:3456::1]",
  "http://nas",
  "http://NAS.local",
])("accepts plain HTTP for the private host in %s", (url) => {
  expect(getUrlError(url)).toBeUndefined();
});

test.each([
  "http://cloud.example.com",
  "http://172.32.0.1",
  "http://203.0.113.7",
  "http://3405803783",
  "http://10.0.0.1.example.com",
  "http://nas.local.example.com",
  "http://[2001:db8::1]",
  "http://[fd::1]",
])("requires HTTPS for the public host in %s", (url) => {
  expect(getUrlError(url)).toBe("WEBDAV_URL_INSECURE");
});

test.each(["", "not a url", "ftp://example.com", "https://", "https://example.com/?dir=/a"])(
  "refuses the address %j",
  (url) => {
    expect(getUrlError(url)).toBe("WEBDAV_URL_INVALID");
  },
);

test("refuses an address with a password, which would be stored outside the keychain", () => {
  expect(getUrlError("https://me:secret@example.com")).toBe("WEBDAV_URL_HAS_LOGIN");
});

test.each([
  [{ username: " " }, { username: "WEBDAV_USERNAME_REQUIRED" }],
  [{ username: "a:b" }, { username: "WEBDAV_USERNAME_INVALID" }],
  [{ password: "" }, { password: "WEBDAV_PASSWORD_REQUIRED" }],
  [{ password: "x".repeat(501) }, { password: "WEBDAV_PASSWORD_TOO_LONG" }],
])("reports field error %#", (fields, expected) => {
  expect(validateWebDavLogin({ ...LOGIN, ...fields }, null)).toEqual(expected);
});

test("accepts an empty password when only the path differs from the stored address", () => {
  expect(validateWebDavLogin({ ...LOGIN, password: "" }, "https://cloud.example.com/")).toEqual({});
});

test.each(["https://other.example.com/dav/", "https://cloud.example.com:8443/dav/"])(
  "requires the password again when the stored address is %s",
  (storedUrl) => {
    expect(validateWebDavLogin({ ...LOGIN, password: "" }, storedUrl)).toEqual({
      password: "WEBDAV_PASSWORD_REQUIRED",
    });
  },
);
