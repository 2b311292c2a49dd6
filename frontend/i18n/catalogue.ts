/** The shape that a translation must have: the English catalogue's keys, with any words. */
export type Catalogue<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Catalogue<English[Key]>;
};
