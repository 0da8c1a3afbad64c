import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** The document that holds the last mail to `email`. */
export function getMailboxReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection('devMailboxes').doc(encodeURIComponent(email));
}
