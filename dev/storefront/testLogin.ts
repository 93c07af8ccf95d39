/** InMemoryStorefrontApi sends no mail. It accepts this code once after each code request. */
export const TEST_SIGN_IN_CODE = '012345';
