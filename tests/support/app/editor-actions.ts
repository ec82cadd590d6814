import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getDesignerProjects } from '../server/queries';
import type { TestServer } from '../server/test-server';
import { fillField, pressControl, pressText } from './user-actions';

export async function addProjectFiles(source = 'Site photos') {
  await pressControl('Add drawings or photos');
  await pressText(source);
}

export function waitForUpload(fileName: string) {
  return screen.findByLabelText(new RegExp(`^${fileName}.*Uploaded$`));
}

/** Fills in what publishing requires, apart from the files. */
export async function fillRequiredProjectFields(title = 'Seongsu loft') {
  await fillField('Title', title);
  await pressControl('Region');
  await pressControl('Seoul', 'radio');
  await pressControl('Tile', 'checkbox');
}

export async function fillRequiredProposalFields() {
  await fillField('Brand', 'Doldam');
  await fillField('Product name', 'Celadon brick');
  await fillField('Unit price', '43,200');
  await pressControl('box', 'radio');
  await pressControl('In 7 days');
}

export async function sendAndConfirm() {
  await pressControl('Send');
  await pressControl('Send for 10 points');
}

/** Waits until the designer has exactly one project on the server, and returns it. */
export function waitForOnlyProject(server: TestServer, designerId: string) {
  return waitFor(async () => {
    const [project, ...otherProjects] = await getDesignerProjects(server, designerId);
    if (project === undefined || otherProjects.length > 0) throw new Error('Expected exactly one project.');
    return project;
  });
}

export async function listDraftKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft:'));
}

/** Waits until a stored draft holds `text`, which takes a moment after the keystroke. */
export function waitForStoredDraft(text: string) {
  return waitFor(async () => {
    expect(JSON.stringify(await AsyncStorage.multiGet(await listDraftKeys()))).toContain(text);
  });
}

export function waitUntilDraftsAreSynced() {
  return waitFor(async () => expect(await listDraftKeys()).toEqual([]));
}
