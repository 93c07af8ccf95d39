/** The keys of a Spanish catalog, each of which its English catalog must have. */
export type Catalog<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Catalog<Source[Key]>;
};
