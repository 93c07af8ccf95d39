package storepage

import "cmp"

// linkPreview is the Open Graph data of a page. Its URLs are absolute.
type linkPreview struct {
	Type        string
	Title       string
	Description string
	URL         string
	ImageURL    string
}

// selectPreviewImageURL returns the URL of the first path that is not empty, or of the default image.
func (r *renderer) selectPreviewImageURL(paths ...string) string {
	return r.baseURL + cmp.Or(cmp.Or(paths...), r.assets.buildPath("link-preview.jpg"))
}
