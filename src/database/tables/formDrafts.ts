/** The unsaved edits of a store or product form. */
export interface FormDraftRow {
  /** The account that made the edits. */
  email: string;
  key: string;
  /** A FormDraft, as JSON. */
  content: string;
}
