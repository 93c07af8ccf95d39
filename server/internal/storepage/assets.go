package storepage

import (
	"embed"
	"fmt"
	"net/http"
	"path"

	"github.com/labstack/echo/v4"
)

const (
	assetDirectory  = "assets"
	assetPathPrefix = "/assets/store/"
)

//go:embed assets
var assetFiles embed.FS

// assetContentTypes is fixed here because mime.TypeByExtension depends on the host's files.
var assetContentTypes = map[string]string{
	".css":   "text/css; charset=utf-8",
	".jpg":   "image/jpeg",
	".js":    "text/javascript; charset=utf-8",
	".svg":   "image/svg+xml",
	".txt":   "text/plain; charset=utf-8",
	".woff2": "font/woff2",
}

// assetBundle serves the embedded assets under one fingerprinted directory, so that they can refer
// to each other by relative URL and still be cached for a year.
type assetBundle struct {
	fingerprint string
	documents   map[string]*document
}

func loadAssetBundle() (*assetBundle, error) {
	entries, err := assetFiles.ReadDir(assetDirectory)
	if err != nil {
		return nil, fmt.Errorf("list assets: %w", err)
	}
	documents := make(map[string]*document, len(entries))
	var manifest []byte
	for _, entry := range entries {
		name := entry.Name()
		body, err := assetFiles.ReadFile(path.Join(assetDirectory, name))
		if err != nil {
			return nil, fmt.Errorf("read asset %s: %w", name, err)
		}
		if documents[name], err = newDocument(assetContentTypes[path.Ext(name)], body); err != nil {
			return nil, err
		}
		manifest = fmt.Appendln(manifest, name, documents[name].entityTag)
	}
	return &assetBundle{fingerprint: computeFingerprint(manifest), documents: documents}, nil
}

func (b *assetBundle) buildPath(name string) string {
	return assetPathPrefix + b.fingerprint + "/" + name
}

func (b *assetBundle) serveAsset(c echo.Context) error {
	asset, exists := b.documents[c.Param("name")]
	if !exists {
		return echo.ErrNotFound
	}
	cacheControl := "public, max-age=31536000, immutable"
	if c.Param("fingerprint") != b.fingerprint {
		// The URL comes from another release: a rolling deployment, or an old link preview.
		cacheControl = "no-cache"
	}
	c.Response().Header().Set(echo.HeaderCacheControl, cacheControl)
	return asset.send(c, http.StatusOK)
}
