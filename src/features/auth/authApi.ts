import type { Language } from '../../lib/Language';
import { createQueryFn, queryApi } from '../../state/queryApi';
import type { AppContext } from '../../state/thunk';
import { deleteAccountData, saveAccountEmail } from './accountRepository';

interface CodeRequest {
  email: string;
  language: Language;
}

interface Credentials {
  email: string;
  code: string;
}

async function signIn({ services, db }: AppContext, { email, code }: Credentials): Promise<void> {
  const { token } = await services.storefrontApi.verifySignInCode(email, code);
  await services.tokenStorage.write(token);
  await saveAccountEmail(db, email);
}

async function clearSession({ services, db }: AppContext): Promise<void> {
  await services.tokenStorage.clear();
  await deleteAccountData(db);
}

async function signOut(context: AppContext): Promise<void> {
  // Signing out must work offline. An unrevoked session ends by itself, and its token is deleted.
  await context.services.storefrontApi.deleteSession().catch(() => undefined);
  await clearSession(context);
}

/** A query that depends on the session's token provides the tag Session. */
export const authApi = queryApi.enhanceEndpoints({ addTagTypes: ['Session'] }).injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation({
      queryFn: createQueryFn(({ services }, { email, language }: CodeRequest) =>
        services.storefrontApi.requestSignInCode(email, language),
      ),
    }),
    signIn: build.mutation({
      queryFn: createQueryFn(signIn),
      invalidatesTags: (_result, error) => (error ? [] : ['Session']),
    }),
    signOut: build.mutation({ queryFn: createQueryFn(signOut) }),
    clearSession: build.mutation({ queryFn: createQueryFn(clearSession) }),
    deleteAccount: build.mutation({
      queryFn: createQueryFn(({ services }) => services.storefrontApi.deleteAccount()),
    }),
  }),
});

export const {
  useRequestSignInCodeMutation,
  useSignInMutation,
  useSignOutMutation,
  useClearSessionMutation,
  useDeleteAccountMutation,
} = authApi;
