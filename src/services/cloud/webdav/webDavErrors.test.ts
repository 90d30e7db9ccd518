import { createTransportError } from "./webDavErrors";

test.each([
  ["The certificate for this server is invalid.", "WEBDAV_CERTIFICATE"],
  ["An SSL error has occurred and a secure connection cannot be made.", "WEBDAV_CERTIFICATE"],
  ["javax.net.ssl.SSLHandshakeException: Chain validation failed", "WEBDAV_CERTIFICATE"],
  ["javax.net.ssl.SSLPeerUnverifiedException: Hostname nas not verified", "WEBDAV_CERTIFICATE"],
  ["javax.net.ssl.SSLException: Write error: Broken pipe", "WEBDAV_UNREACHABLE"],
  ['java.net.UnknownHostException: Unable to resolve host "ssl.example"', "WEBDAV_UNREACHABLE"],
])("maps the native description %j to %s", (description, code) => {
  const error = new Error("Network Error", { cause: new Error(description) });

  expect(createTransportError(error, "other").code).toBe(code);
});

test("reports any failure without a connection as offline", () => {
  expect(createTransportError(new Error("Network Error"), "none").code).toBe("WEBDAV_OFFLINE");
});
