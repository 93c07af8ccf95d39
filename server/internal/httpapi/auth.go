package httpapi

import (
	"context"

	"arribo/server/api"
	"arribo/server/internal/auth"
)

type authHandler struct {
	auth *auth.Service
}

func (h authHandler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.auth.RequestCode(ctx, auth.CodeRequest{
		Email:    request.Body.Email,
		Language: string(getValueOrZero(request.Body.Language)),
		ClientID: getClientID(ctx),
	})
}

func (h authHandler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	token, err := h.auth.VerifyCode(ctx, auth.CodeVerification{
		Email:    request.Body.Email,
		Code:     request.Body.Code,
		ClientID: getClientID(ctx),
	})
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: token}, nil
}

func (h authHandler) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.auth.RevokeSession(ctx, getSession(ctx).ID)
}

func (h authHandler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.auth.DeleteAccount(ctx, getSession(ctx).AccountID)
}
