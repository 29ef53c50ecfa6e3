import { createSlice } from "@reduxjs/toolkit";
import { FakeApi } from "@test/fake-api";
import { createFakeServices } from "@test/fake-services";
import { FakeSocketServer } from "@test/fake-socket-server";

import { createRuntime } from "./create-runtime";

const notesSlice = createSlice({
  name: "notes",
  initialState: { texts: [] },
  reducers: { noteAdded: (state, { payload }) => void state.texts.push(payload) },
});

/** Stores one note at version 1. Returns a function that starts a later release on that storage. */
async function storeNote() {
  const services = createFakeServices(new FakeApi(), new FakeSocketServer());

  async function startRelease(version, migrations) {
    const persistedSlices = [{ slice: notesSlice, version, migrations }];
    const runtime = createRuntime(services, [{ name: "notes", persistedSlices }]);
    await runtime.restoration;
    await runtime.persistor.flush();
    return runtime;
  }

  const { store, persistor } = await startRelease(1);
  store.dispatch(notesSlice.actions.noteAdded("note"));
  await persistor.flush();
  return startRelease;
}

function appendSuffix(suffix) {
  return (state) => ({ ...state, texts: state.texts.map((text) => text + suffix) });
}

test("runs each migration once and in order, also across a skipped release", async () => {
  const startRelease = await storeNote();
  const migrations = { 2: appendSuffix(" v2"), 3: appendSuffix(" v3") };
  await startRelease(3, migrations);

  const { store } = await startRelease(3, migrations);

  expect(store.getState().notes.texts).toEqual(["note v2 v3"]);
});

test("a later release can recover the state whose migration threw", async () => {
  const startRelease = await storeNote();
  await startRelease(2, { 2: (state) => state.missingField.texts });

  const { store } = await startRelease(3, { 3: (state) => state.unmigratedState });

  expect(store.getState().notes.texts).toEqual(["note"]);
});
