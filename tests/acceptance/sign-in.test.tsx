import { screen, waitFor } from '@testing-library/react-native';

import { getAuthMailTypes, getReceivedMails } from '@/dev/emulators/emulator-api';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl, pressText } from '@/tests/support/app/user-actions';
import { createAccount, createDesigner, createId } from '@/tests/support/server/accounts';
import { createOpenProject } from '@/tests/support/server/marketplace';
import { getUser } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function submitCredentials(email: string, password: string, buttonName = 'Sign in') {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl(buttonName);
}

/** Requests a link on the Welcome screen, and returns the route that the mailed link opens. */
async function requestLinkRoute(email: string) {
  await pressControl('E-mail me a sign-in link');
  await screen.findByText('No password needed');
  await fillField('E-mail', email);
  await pressControl('Send link');
  await screen.findByText('Check your e-mail');
  const [mail] = await getReceivedMails(email);
  return `/sign-in?${/code=[\w-]+/.exec(mail?.text ?? '')?.[0] ?? ''}`;
}

async function createVerifiedDesigner() {
  const designer = await createDesigner(server);
  await server.auth.updateUser(designer.id, { emailVerified: true });
  return designer;
}

describe('with a password', () => {
  test('an address with spaces and capitals signs in to the same account', async () => {
    const designer = await createDesigner(server);
    await renderApp();

    await submitCredentials(` ${designer.email.toUpperCase()} `, designer.password);

    expect(await screen.findByText('No projects yet — create your first')).toBeOnTheScreen();
  });

  test('a wrong password is refused with a message', async () => {
    const designer = await createDesigner(server);
    await renderApp();

    await submitCredentials(designer.email, 'not the password');

    expect(await screen.findByText('The e-mail address or password is incorrect.')).toBeOnTheScreen();
  });

  test('Retry signs in once Auth is reachable again', async () => {
    const designer = await createDesigner(server);
    const app = await renderApp();
    app.setServerReachable('auth', false);
    await submitCredentials(designer.email, designer.password);
    await screen.findByText(/can’t reach the server/);

    app.setServerReachable('auth', true);
    await pressText('Retry');

    expect(await screen.findByText('My projects')).toBeOnTheScreen();
  });

  test('the login survives a restart', async () => {
    const designer = await createDesigner(server);
    const app = await renderApp();
    await submitCredentials(designer.email, designer.password);
    await screen.findByText('My projects');

    await app.restartApp();

    expect(await screen.findByText('My projects')).toBeOnTheScreen();
  });

  test('a password reset answers the same for an unknown address', async () => {
    await renderApp({ initialUrl: '/reset-password?email=nobody@example.com' });

    await pressControl('Send reset link');

    expect(await screen.findByText(/If nobody@example.com has an account/)).toBeOnTheScreen();
  });
});

describe('a new user', () => {
  test('reaches Role Select by creating an account', async () => {
    await renderApp({ initialUrl: '/create-account' });

    await submitCredentials(`${createId('new')}@example.com`, 'long enough', 'Create account');

    expect(await screen.findByText('How will you use Gyeol?')).toBeOnTheScreen();
  });

  test('is sent a mail that verifies their address', async () => {
    const email = `${createId('new')}@example.com`;
    await renderApp({ initialUrl: '/create-account' });

    await submitCredentials(email, 'long enough', 'Create account');

    await waitFor(async () => expect(await getAuthMailTypes(email)).toEqual(['VERIFY_EMAIL']));
  });

  test('reaches Role Select by a mailed link', async () => {
    const app = await renderApp();
    const initialUrl = await requestLinkRoute(`${createId('new')}@example.com`);

    await app.restartApp({ initialUrl });

    expect(await screen.findByText('How will you use Gyeol?')).toBeOnTheScreen();
  });

  test('becomes a designer through Profile Setup, with a phone number', async () => {
    const account = await createAccount(server);
    await renderApp({ account });
    await pressText('Designer');

    await fillField('Name', '김서연');
    await fillField('Company', '스튜디오 온유');
    await fillField('Phone (optional)', '010-2000-0000');
    await pressControl('Busan', 'radio');
    await pressControl(/I agree/, 'checkbox');
    await pressControl('Start using Gyeol');

    await screen.findByText('No projects yet — create your first');
    expect(await getUser(server, account.id)).toMatchObject({
      role: 'designer',
      phone: '+821020000000',
      regions: ['busan'],
    });
  });

  test('is told, as a rep, that designers will see their contact details', async () => {
    await renderApp({ account: await createAccount(server), initialUrl: '/profile-setup?role=rep' });

    expect(await screen.findByText(/see your name, company, e-mail and phone/)).toBeOnTheScreen();
  });

  test('becomes a rep through Profile Setup, without a phone number', async () => {
    const account = await createAccount(server);
    await renderApp({ account });
    await pressText('Sales rep');

    await fillField('Name', '박준호');
    await fillField('Company', '돌담');
    await pressControl('Tile', 'checkbox');
    await pressControl('Seoul', 'checkbox');
    await pressControl(/I agree/, 'checkbox');
    await pressControl('Start using Gyeol');

    await screen.findByText('No matching projects — widen categories or regions');
    expect(await getUser(server, account.id)).toMatchObject({
      role: 'rep',
      phone: null,
      categories: ['tile'],
      regions: ['seoul'],
    });
  });

  test('cannot finish Profile Setup without accepting the terms', async () => {
    await renderApp({ account: await createAccount(server), initialUrl: '/profile-setup?role=designer' });

    await pressControl('Start using Gyeol');

    expect(await screen.findByText(/^Agree to the terms/)).toBeOnTheScreen();
  });
});

describe('with a link', () => {
  test('the mailed link signs in from a cold start', async () => {
    const designer = await createVerifiedDesigner();
    const app = await renderApp();
    const initialUrl = await requestLinkRoute(designer.email);

    await app.restartApp({ initialUrl });

    expect(await screen.findByText('My projects')).toBeOnTheScreen();
  });

  test('a used link is refused, with the offer of a new one', async () => {
    const designer = await createVerifiedDesigner();
    const app = await renderApp();
    const initialUrl = await requestLinkRoute(designer.email);
    await app.restartApp({ initialUrl });
    await screen.findByText('My projects');

    await renderApp({ initialUrl });

    expect(await screen.findByText(/incorrect or was already used/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new link' })).toBeOnTheScreen();
  });

  test('an expired link is refused, with the offer of a new one', async () => {
    const { email } = await createVerifiedDesigner();
    const app = await renderApp();
    const initialUrl = await requestLinkRoute(email);
    const storedCodes = await server.firestore.collection('signInCodes').where('email', '==', email).get();
    await Promise.all(storedCodes.docs.map(({ ref }) => ref.update({ expiresAt: new Date(0) })));

    await app.restartApp({ initialUrl });

    expect(await screen.findByText(/expired after 15 minutes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new link' })).toBeOnTheScreen();
  });

  test('the owner of an unverified account is told how to set a new password', async () => {
    const designer = await createDesigner(server);
    const app = await renderApp();
    const initialUrl = await requestLinkRoute(designer.email);

    await app.restartApp({ initialUrl });

    expect(await screen.findByText(/we removed its earlier password/)).toBeOnTheScreen();
  });

  test('a link does not replace a login without asking', async () => {
    await renderApp({ account: await createDesigner(server), initialUrl: '/sign-in?code=other' });

    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });
});

describe('a restored login', () => {
  async function startWithSavedProject() {
    const { designer } = await createOpenProject(server, { title: 'Basement bar' });
    const app = await renderApp({ account: designer });
    await screen.findByText('Basement bar');
    return app;
  }

  test('reaches Home offline, with its saved projects and the banner', async () => {
    const app = await startWithSavedProject();

    await app.goOffline();
    await app.restartApp();

    expect(await screen.findByText('Basement bar')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('reaches Home with its saved projects before any server has answered', async () => {
    const app = await startWithSavedProject();

    await app.restartApp({ shouldDropResponses: true });

    expect(await screen.findByText('Basement bar')).toBeOnTheScreen();
  });

  test('ends when the server revokes it', async () => {
    const designer = await createDesigner(server);
    const app = await renderApp({ account: designer });
    await screen.findByText('My projects');

    await server.collections.users
      .doc(designer.id)
      .update({ sessionsValidAfter: Math.ceil(Date.now() / 1000) + 1 });

    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(() => expect(app.getFirebase().auth.currentUser).toBeNull());
  });

  test('ends when the account is deleted on another phone', async () => {
    const designer = await createDesigner(server);
    await renderApp({ account: designer });
    await screen.findByText('No projects yet — create your first');

    await designer.call(deleteAccount, {});

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test("cannot open the other role's screens", async () => {
    await renderApp({ account: await createDesigner(server), initialUrl: '/rep/wallet' });

    expect(await screen.findByText('My projects')).toBeOnTheScreen();
  });
});

test('an unknown address shows the not-found screen', async () => {
  await renderApp({ initialUrl: '/no/such/screen' });

  expect(await screen.findByText('There’s nothing here')).toBeOnTheScreen();
});
