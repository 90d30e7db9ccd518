import { screen } from "expo-router/testing-library";

import { getTargetState } from "@/services/cloud/targets";

import { TEST_WEBDAV_LOGIN } from "../../dev/webDav.fake";
import { pressControl, renderApp, typeText } from "../support/renderApp";

test("acceptance 11: a wrong WebDAV password shows an authentication failure and sets lastStatus to failed", async () => {
  const app = await renderApp({ url: "/backup" });

  await pressControl("WebDAV server");
  await typeText("Server URL", TEST_WEBDAV_LOGIN.url);
  await typeText("Username", TEST_WEBDAV_LOGIN.username);
  await typeText("Password", "not the password");
  await pressControl("Test connection");

  expect(await screen.findByText(/^Authentication failed/)).toBeOnTheScreen();
  expect(await getTargetState(app, "webdav")).toMatchObject({
    isEnabled: false,
    lastStatus: "failed",
    lastError: "WEBDAV_AUTHENTICATION_FAILED",
  });
});
