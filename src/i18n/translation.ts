/**
 * The keys of the English `Messages` with any text, so that a missing key fails the type check.
 * Portuguese counts 0 as singular, so a plural key may add a `_zero` form.
 */
export type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
} & {
  [Key in keyof Messages as Key extends `${infer Name}_other` ? `${Name}_zero` : never]?: string;
};
