import { eq } from 'drizzle-orm';

import type { Database, Transaction } from './database';
import { drafts } from './schema/local';

/** Unsaved form values, cached in memory so that a form has them on its first render. */
export type DraftStore = {
  getDraft: (key: string) => object | undefined;
  saveDraft: (key: string, values: object) => Promise<void>;
  discardDraft: (key: string) => Promise<void>;
  /** Runs `save` and deletes the draft in one transaction. A failure keeps the draft. */
  commitDraft: <Result>(
    key: string,
    save: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Deletes every draft, for when the log that they belong to is removed. */
  discardAllDrafts: () => Promise<void>;
};

export async function loadDraftStore(database: Database): Promise<DraftStore> {
  const rows = await database.read(({ orm }) => orm.select().from(drafts));
  const valuesByKey = new Map(rows.map((row) => [row.key, row.values]));

  async function deleteRow({ orm }: Transaction, key: string): Promise<void> {
    await orm.delete(drafts).where(eq(drafts.key, key));
  }

  return {
    getDraft: (key) => valuesByKey.get(key),
    async saveDraft(key, values) {
      valuesByKey.set(key, values);
      await database.write(
        ({ orm }) =>
          orm
            .insert(drafts)
            .values({ key, values })
            .onConflictDoUpdate({ target: drafts.key, set: { values } }),
        { isSilent: true },
      );
    },
    async discardDraft(key) {
      valuesByKey.delete(key);
      await database.write((transaction) => deleteRow(transaction, key), { isSilent: true });
    },
    async commitDraft(key, save) {
      const result = await database.write(async (transaction) => {
        await deleteRow(transaction, key);
        return save(transaction);
      });
      valuesByKey.delete(key);
      return result;
    },
    async discardAllDrafts() {
      valuesByKey.clear();
      await database.write(({ orm }) => orm.delete(drafts), { isSilent: true });
    },
  };
}
