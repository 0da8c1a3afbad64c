import { randomUUID } from 'node:crypto';

import type { ClubClassDetails } from '@/domain/club-class';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { closeBackends, connectBackend } from '@test/emulator-backend';

import { createTestAccount, readSignInCode } from '../../../dev/emulators/admin';

afterEach(closeBackends);

describe('accounts', () => {
  it('signs in with the mailed code, ignoring the case of the address', async () => {
    const email = `${randomUUID()}@matside.test`;
    const { accounts } = await connectBackend();
    await accounts.requestSignInCode({ email: email.toUpperCase() });
    const token = await accounts.verifySignInCode({ email, code: await readSignInCode(email) });
    expect(await accounts.signIn(token)).toMatchObject({ email });
  });

  it('reports the reason of a refusal', async () => {
    const { accounts } = await connectBackend();
    const verification = { email: `${randomUUID()}@matside.test`, code: '123456' };
    await expect(accounts.verifySignInCode(verification)).rejects.toMatchObject({
      failure: 'expired-code',
    });
  });

  it('reads no entitlement and no role for a new account', async () => {
    const account = await createTestAccount();
    const { accounts } = await connectBackend(account);
    expect(await accounts.getEntitlement(account.uid)).toEqual(FREE_ENTITLEMENT);
    expect(await accounts.getRoles(account.uid)).toEqual({ isInstructor: false });
  });

  it('reads the instructor role', async () => {
    const account = await createTestAccount({ isInstructor: true });
    const { accounts } = await connectBackend(account);
    expect(await accounts.getRoles(account.uid)).toEqual({ isInstructor: true });
  });

  it('cannot delete an account while signed out', async () => {
    const { accounts } = await connectBackend();
    await expect(accounts.deleteAccount()).rejects.toMatchObject({
      cause: { code: 'functions/unauthenticated' },
    });
  });
});

describe('classes', () => {
  const details: ClubClassDetails = {
    clubName: 'Northside',
    startsAt: Date.UTC(2027, 0, 8, 18),
    timeZone: 'Europe/Berlin',
    durationMin: 60,
    kind: 'gi',
    format: 'class',
    instructorNotes: 'Knee slice',
    techniqueKeys: ['knee-slice'],
  };

  async function publishClass() {
    const account = await createTestAccount({ isInstructor: true });
    const { classes } = await connectBackend(account);
    return { classes, published: await classes.createClass(account.uid, details) };
  }

  it('gives a signed-out user a published class', async () => {
    const { published } = await publishClass();
    const { classes } = await connectBackend();
    expect(await classes.getClass(published.id)).toEqual(published);
  });

  it('lists the latest class first', async () => {
    const { classes, published } = await publishClass();
    const laterDetails = { ...details, startsAt: details.startsAt + 1 };
    const later = await classes.createClass(published.ownerUid, laterDetails);
    expect(await classes.listClasses(published.ownerUid, 50)).toEqual([later, published]);
  });

  it('updates a class', async () => {
    const { classes, published } = await publishClass();
    await classes.updateClass({ ...published, durationMin: 90 });
    expect(await classes.getClass(published.id)).toMatchObject({ durationMin: 90 });
  });

  it('treats the code of a deleted class as unknown', async () => {
    const { classes, published } = await publishClass();
    await classes.deleteClass(published.id);
    expect(await classes.getClass(published.id)).toBeNull();
  });

  it('reports a publication without the role as denied', async () => {
    const account = await createTestAccount();
    const { classes } = await connectBackend(account);
    await expect(classes.createClass(account.uid, details)).rejects.toMatchObject({
      failure: 'denied',
    });
  });
});
