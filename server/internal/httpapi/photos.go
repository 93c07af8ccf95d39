package httpapi

import (
	"bytes"
	"context"
	"mime/multipart"
	"net/http"

	"github.com/labstack/echo/v4"

	"arribo/server/api"
	"arribo/server/internal/photo"
	"arribo/server/internal/validation"
)

const photoPartName = "file"

type photoHandler struct {
	photos        *photo.Service
	publicBaseURL string
}

func (h photoHandler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	file, err := findPhotoPart(request.Body)
	if err != nil {
		return nil, err
	}
	photoID, err := h.photos.UploadPhoto(ctx, getSession(ctx).AccountID, file)
	if err != nil {
		return nil, err
	}
	return api.UploadPhoto201JSONResponse{ID: photoID, URL: h.publicBaseURL + photo.BuildPath(photoID, photo.SizeLarge)}, nil
}

func (h photoHandler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	content, err := h.photos.ReadContent(ctx, getSession(ctx).AccountID, request.ID, photo.Size(request.Size))
	if err != nil {
		return nil, err
	}
	return cacheablePhotoResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func findPhotoPart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, validation.NewError(photoPartName, validation.Required)
		}
		if part.FormName() == photoPartName {
			return part, nil
		}
	}
}

// cacheablePhotoResponse may be kept by the browser or phone that received it, and by no shared
// cache, where it would stay visible after its owner had hidden it.
type cacheablePhotoResponse api.GetPhoto200ImageJpegResponse

func (r cacheablePhotoResponse) VisitGetPhotoResponse(writer http.ResponseWriter) error {
	writer.Header().Set(echo.HeaderCacheControl, "private, max-age=86400")
	writer.Header().Add(echo.HeaderVary, echo.HeaderAuthorization)
	return api.GetPhoto200ImageJpegResponse(r).VisitGetPhotoResponse(writer)
}
