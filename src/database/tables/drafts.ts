export interface DraftRow {
  key: string;
  /** The calculator's unsaved text, as JSON. */
  content: string;
}
