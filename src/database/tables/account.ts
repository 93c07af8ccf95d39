/** The account that last signed in and has not signed out. The table has at most one row. */
export interface AccountRow {
  id: 1;
  email: string;
}
