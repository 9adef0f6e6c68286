/** The keys of an English namespace with any text, so that tsc reports a missing or extra key. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
