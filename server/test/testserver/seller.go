package testserver

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"arribo/server/api"
	"arribo/server/dev/fakesmtp"
	"arribo/server/test/testimage"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Seller sends requests as a signed-in account.
type Seller struct {
	Client *Client
	Token  string
}

// SignIn signs in through the emailed code, which creates the account if it is new.
func (s *Server) SignIn(t testing.TB, email string) Seller {
	t.Helper()
	return SignIn(t, s.Client, s.StandIns.SMTP, email)
}

// SignIn signs in on a server that sends its mail to mailServer.
func SignIn(t testing.TB, client *Client, mailServer *fakesmtp.Server, email string) Seller {
	t.Helper()
	require.Equal(t, http.StatusNoContent, client.Send(t, NewCodeRequest(email)).Status)
	response := client.Send(t, NewVerifyRequest(email, ReadSignInCode(t, mailServer, email)))
	return Seller{Client: client, Token: DecodeJSON[api.Session](t, response).Token}
}

// ReadSignInCode returns the code in the newest message to email.
func ReadSignInCode(t testing.TB, mailServer *fakesmtp.Server, email string) string {
	t.Helper()
	messages := mailServer.ListMessages()
	index := slices.IndexFunc(messages, func(message fakesmtp.Message) bool { return message.To == email })
	require.NotEqual(t, -1, index, "no message was sent to %s", email)
	return signInCodePattern.FindString(messages[index].Text)
}

// NewCodeRequest returns the request for a sign-in code.
func NewCodeRequest(email string) Request {
	return Request{Method: http.MethodPost, Path: "/auth/request", JSON: api.SignInCodeRequest{Email: email}}
}

// NewVerifyRequest returns the request that exchanges a sign-in code for a token.
func NewVerifyRequest(email, code string) Request {
	return Request{Method: http.MethodPost, Path: "/auth/verify", JSON: api.SignInCodeVerification{Email: email, Code: code}}
}

// NewStoreInput returns the valid settings of a published store.
func NewStoreInput(username string) api.StoreInput {
	return api.StoreInput{Username: username, Name: "Tienda de prueba", ContactNumber: "987654321", Published: new(true)}
}

// NewRequest returns a request with the seller's token. A nil body sends none.
func (s Seller) NewRequest(method, path string, body any) Request {
	return Request{Method: method, Path: path, Token: s.Token, JSON: body}
}

// NewUploadRequest returns the request that uploads file under the name photo.jpg.
func (s Seller) NewUploadRequest(t testing.TB, file []byte) Request {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	header := http.Header{"Content-Type": {form.FormDataContentType()}}
	return Request{Method: http.MethodPost, Path: "/photos", Token: s.Token, Body: body.Bytes(), Header: header}
}

// Send sends a request with the seller's token.
func (s Seller) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	return s.Client.Send(t, s.NewRequest(method, path, body))
}

// SaveStore creates or replaces the seller's store, and requires success.
func (s Seller) SaveStore(t testing.TB, input api.StoreInput) api.Store {
	t.Helper()
	return DecodeJSON[api.Store](t, s.Send(t, http.MethodPut, "/store", input))
}

// GetStore returns the seller's store, and requires success.
func (s Seller) GetStore(t testing.TB) api.Store {
	t.Helper()
	return DecodeJSON[api.Store](t, s.Send(t, http.MethodGet, "/store", nil))
}

// CreateProduct adds a product to the seller's store, and requires success.
func (s Seller) CreateProduct(t testing.TB, input api.ProductInput) api.Product {
	t.Helper()
	return DecodeJSON[api.Product](t, s.Send(t, http.MethodPost, "/products", input))
}

// UpdateProduct changes a product, and requires success.
func (s Seller) UpdateProduct(t testing.TB, productID api.ID, changes api.ProductChanges) api.Product {
	t.Helper()
	return DecodeJSON[api.Product](t, s.Send(t, http.MethodPatch, "/products/"+productID.String(), changes))
}

// ListProducts returns the seller's products, and requires success.
func (s Seller) ListProducts(t testing.TB) []api.Product {
	t.Helper()
	return DecodeJSON[api.ProductList](t, s.Send(t, http.MethodGet, "/products", nil)).Products
}

// UploadPhoto uploads a small JPEG, and requires success.
func (s Seller) UploadPhoto(t testing.TB) api.Photo {
	t.Helper()
	file := testimage.EncodeJPEG(t, testimage.DrawMarked(80, 60))
	return DecodeJSON[api.Photo](t, s.Client.Send(t, s.NewUploadRequest(t, file)))
}
