/** One schema change. A released migration is never edited: add another. */
export interface Migration {
  /** Recorded in the `migrations` table once the statements have been applied. */
  name: string;
  statements: readonly string[];
}
