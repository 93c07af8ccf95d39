/** What a store product cost its owner. It is never sent to the server. */
export interface ProductCostRow {
  /** The id of the product on the server. */
  id: string;
  unitCostPen: string;
  updatedAt: string;
}
