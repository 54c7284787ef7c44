export const NO_MATCHES = "No matches yet — tap Win or Lose to log one";
export const SAVE_FAILED = "Couldn't save — try again";
export const PICKER_SEARCH = "Search or type a new name";
export const ROTATION = { rule: "Zone Control", stage: "Harbor Deck" };

/** Adds `name` in the picker that is already open. */
export const addPickerName = async (app, name) => {
  await app.type(PICKER_SEARCH, name);
  await app.tap("Add new");
};

export const addItem = async (app, fieldLabel, name) => {
  await app.tap(fieldLabel, "combobox");
  await addPickerName(app, name);
};

export const pickItem = async (app, fieldLabel, name) => {
  await app.tap(fieldLabel, "combobox");
  await app.tap(name, "radio");
};

export const logMatch = async (app, buttonName) => {
  await app.tap(buttonName);
  await app.tap("Save");
};

export const openStatsTab = async (app, segmentName) => {
  await app.openTab("Stats");
  await app.selectSegment(segmentName);
};

export const openCatalogueItem = async (app, sectionName, itemName) => {
  await app.openTab("Catalogue");
  await app.selectSegment(sectionName);
  await app.tap(itemName);
};

export const openImportPreview = async (app, text) => {
  await app.openTab("Settings");
  await app.tap("Add matches from a file");
  await app.chooseFile("Choose a file", text);
};

export const openRotation = (app) => app.tapInGroup("Now playing", "Change");

export const openPresets = (app) => app.tapInGroup("Loadout", "Change");
