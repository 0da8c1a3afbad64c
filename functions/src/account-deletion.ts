import type { FunctionServices } from './services';
import { getSignInStateReference } from './sign-in';
import { ignoreMissingUser } from './users';

/** How long a marker outlives its purge. It must exceed the one-hour life of an ID token. */
export const MARKER_RETENTION_MS = 24 * 60 * 60_000;

type DeletionMarker = { requestedAt: number; purgedAt: number | null };

/** Marks the account for its purge and, in the same commit, ends its right to write. */
export async function markAccountDeleted(
  { firestore, getNow }: FunctionServices,
  uid: string,
): Promise<void> {
  const marker: DeletionMarker = { requestedAt: getNow(), purgedAt: null };
  await firestore
    .batch()
    .set(firestore.doc(`accountDeletions/${uid}`), marker)
    .delete(firestore.doc(`entitlements/${uid}`))
    .delete(firestore.doc(`roles/${uid}`))
    .commit();
}

/** Removes everything of a marked account. Every step can be repeated after a failure. */
export async function purgeAccount(
  { auth, firestore, getNow, deleteUserMedia }: FunctionServices,
  uid: string,
): Promise<void> {
  const marker = await firestore.doc(`accountDeletions/${uid}`).get();
  // The Firestore emulator also runs the trigger when a marker that does not exist is deleted.
  if (!marker.exists) {
    return;
  }

  const user = await ignoreMissingUser(auth.getUser(uid));
  if (user?.email) {
    await getSignInStateReference(firestore, user.email).delete();
  }
  await ignoreMissingUser(auth.deleteUser(uid));

  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  const classes = await firestore.collection('clubClasses').where('ownerUid', '==', uid).get();
  // The empty document keeps the class's code from being reused.
  await Promise.all(classes.docs.map(({ ref }) => ref.set({})));
  await deleteUserMedia?.(uid);

  await marker.ref.update({ purgedAt: getNow() });
}

/** Repeats every unfinished purge and removes expired markers. Throws if any of them fails. */
export async function finishAccountDeletions(services: FunctionServices): Promise<void> {
  const markers = await services.firestore.collection('accountDeletions').get();
  const results = await Promise.allSettled(
    markers.docs.map(async (snapshot) => {
      const { purgedAt } = snapshot.data() as DeletionMarker;
      if (purgedAt === null) {
        await purgeAccount(services, snapshot.id);
      } else if (services.getNow() - purgedAt >= MARKER_RETENTION_MS) {
        await snapshot.ref.delete();
      }
    }),
  );
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} account deletions did not finish.`);
  }
}
