import { EMULATOR_PROJECT_ID, getLoopbackUrl } from './ports';
import type { ReceivedMail } from './mail-server';

async function sendRequest(method: string, url: string, body?: object): Promise<Response> {
  const response = await fetch(url, {
    method,
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  return response;
}

function getProjectUrl(emulator: 'auth' | 'firestore', projectId: string): string {
  return `${getLoopbackUrl(emulator)}/emulator/v1/projects/${projectId}`;
}

export async function assertEmulatorsAreRunning(): Promise<void> {
  await sendRequest('GET', getLoopbackUrl('hub')).catch((error: unknown) => {
    throw new Error('The emulators are not running. Start them with "npm run dev" or "npm run emulators".', {
      cause: error,
    });
  });
}

export async function clearFirestore(projectId = EMULATOR_PROJECT_ID): Promise<void> {
  await sendRequest('DELETE', `${getProjectUrl('firestore', projectId)}/databases/(default)/documents`);
}

export async function clearAuthAccounts(projectId = EMULATOR_PROJECT_ID): Promise<void> {
  await sendRequest('DELETE', `${getProjectUrl('auth', projectId)}/accounts`);
}

export async function setTriggersEnabled(isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  await sendRequest('PUT', `${getLoopbackUrl('hub')}/functions/${action}`);
}

/** Returns the emulator's report of the composite indexes that the queries of `projectId` needed. */
export async function getIndexUsage(projectId: string): Promise<unknown> {
  const url = `${getProjectUrl('firestore', projectId)}:indexUsage?database=projects/${projectId}/databases/(default)`;
  return (await sendRequest('GET', url)).json();
}

/** Makes the Auth emulator answer the same for known and unknown addresses, as production does. */
export async function enableEmailPrivacy(): Promise<void> {
  await sendRequest('PATCH', `${getProjectUrl('auth', EMULATOR_PROJECT_ID)}/config`, {
    emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
  });
}

/** Returns the type of each mail that Auth would have sent to `recipient`, such as `VERIFY_EMAIL`. */
export async function getAuthMailTypes(recipient: string): Promise<string[]> {
  const response = await sendRequest('GET', `${getProjectUrl('auth', EMULATOR_PROJECT_ID)}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: { email: string; requestType: string }[] };
  return oobCodes.filter(({ email }) => email === recipient).map(({ requestType }) => requestType);
}

/** Returns the mails that the local SMTP server received for `recipient`, oldest first. */
export async function getReceivedMails(recipient: string): Promise<ReceivedMail[]> {
  const response = await sendRequest('GET', getLoopbackUrl('mailbox'));
  const mails = (await response.json()) as ReceivedMail[];
  return mails.filter((mail) => mail.recipients.includes(recipient));
}
