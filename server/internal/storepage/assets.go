package storepage

import (
	"compress/gzip"
	"embed"
	"fmt"
	"maps"
	"net/http"
	"path"
	"slices"
	"strings"

	"github.com/labstack/echo/v4"
)

const (
	assetPathPrefix = "/assets/store/"
	styleSheetName  = "store.css"
)

//go:embed assets styles
var assetFiles embed.FS

// styleNames lists the files of the styles directory in cascade order. They are served as one style
// sheet, so that a page's first paint waits for one request.
var styleNames = []string{
	"theme", "base", "components", "header", "product-grid", "listing", "product", "footer", "cart-bar", "cart-dialog",
}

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
	fingerprint         string
	documents           map[string]*document
	compressedDocuments map[string]*document
}

func loadAssetBundle() (*assetBundle, error) {
	bodies, err := readAssetBodies()
	if err != nil {
		return nil, fmt.Errorf("read store page assets: %w", err)
	}
	bundle := &assetBundle{documents: map[string]*document{}, compressedDocuments: map[string]*document{}}
	compressor := newCompressor(gzip.BestCompression)
	var manifest []byte
	for _, name := range slices.Sorted(maps.Keys(bodies)) {
		asset := newDocument(assetContentTypes[path.Ext(name)], bodies[name])
		bundle.documents[name] = asset
		if strings.HasPrefix(asset.contentType, "text/") {
			if bundle.compressedDocuments[name], err = compressor.compress(asset); err != nil {
				return nil, err
			}
		}
		manifest = fmt.Appendln(manifest, name, asset.entityTag)
	}
	bundle.fingerprint = computeFingerprint(manifest)
	return bundle, nil
}

// readAssetBodies returns the content of each asset by its name.
func readAssetBodies() (map[string][]byte, error) {
	entries, err := assetFiles.ReadDir("assets")
	if err != nil {
		return nil, err
	}
	bodies := map[string][]byte{}
	for _, entry := range entries {
		if bodies[entry.Name()], err = assetFiles.ReadFile("assets/" + entry.Name()); err != nil {
			return nil, err
		}
	}
	for _, name := range styleNames {
		style, err := assetFiles.ReadFile("styles/" + name + ".css")
		if err != nil {
			return nil, err
		}
		bodies[styleSheetName] = append(bodies[styleSheetName], style...)
	}
	return bodies, nil
}

func (b *assetBundle) buildPath(name string) string {
	return assetPathPrefix + b.fingerprint + "/" + name
}

func (b *assetBundle) serveAsset(c echo.Context) error {
	asset, exists := b.documents[c.Param("name")]
	if !exists {
		return echo.ErrNotFound
	}
	if compressed, exists := b.compressedDocuments[c.Param("name")]; exists && acceptsGzip(c) {
		asset = compressed
	}
	cacheControl := "public, max-age=31536000, immutable"
	if c.Param("fingerprint") != b.fingerprint {
		// The URL comes from another release: a rolling deployment, or an old link preview.
		cacheControl = "no-cache"
	}
	c.Response().Header().Set(echo.HeaderCacheControl, cacheControl)
	return asset.send(c, http.StatusOK)
}
