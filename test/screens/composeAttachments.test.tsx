import { screen } from "expo-router/testing-library";

import { getDraft } from "@/services/letters/drafts";

import { renderDraft } from "../support/compose";
import { pressControl } from "../support/renderApp";

async function choosePhotos(): Promise<void> {
  await pressControl("Add photo");
  await pressControl("Choose from library");
}

/** Starts an addition whose picker never returns. */
async function renderBusyDraft(): Promise<void> {
  const app = await renderDraft({ unlockDate: "2027-06-02" });
  jest.spyOn(app.media, "pickPhotos").mockReturnValue(new Promise(() => {}));
  await choosePhotos();
}

test("saves added photos without the autosave delay", async () => {
  const app = await renderDraft({ id: "draft-1" });
  await app.media.queuePhotos(2);

  await choosePhotos();

  expect((await getDraft(app, "draft-1"))?.attachments).toHaveLength(2);
});

test("disables Seal while an attachment is being added", async () => {
  await renderBusyDraft();

  expect(screen.getByRole("button", { name: "Seal" })).toBeDisabled();
});

test("asks before leaving while an attachment is being added", async () => {
  await renderBusyDraft();

  await pressControl("Close");

  expect(screen.getByText("Leave without the attachment?")).toBeOnTheScreen();
});
