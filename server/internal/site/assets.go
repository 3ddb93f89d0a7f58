package site

import (
	"crypto/sha256"
	"embed"
	"fmt"
	"io/fs"
	"net/http"
	"path"

	"github.com/labstack/echo/v5"
)

//go:embed assets
var assetFiles embed.FS

var contentTypeByExtension = map[string]string{
	".css":   "text/css; charset=utf-8",
	".js":    "text/javascript; charset=utf-8",
	".svg":   "image/svg+xml",
	".txt":   "text/plain; charset=utf-8",
	".woff2": "font/woff2",
}

// assetSet serves the embedded files under /assets/{version}/, where version is a hash of all of them.
type assetSet struct {
	version        string
	resourceByPath map[string]*resource
}

func loadAssets() (*assetSet, error) {
	resourceByPath := map[string]*resource{}
	hash := sha256.New()
	err := fs.WalkDir(assetFiles, "assets", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := assetFiles.ReadFile(filePath)
		if err != nil {
			return err
		}
		hash.Write(content)
		resourceByPath[filePath], err = newResource(contentTypeByExtension[path.Ext(filePath)], content)
		return err
	})
	return &assetSet{version: fmt.Sprintf("%.6x", hash.Sum(nil)), resourceByPath: resourceByPath}, err
}

func (a *assetSet) getURL(name string) string {
	return "/assets/" + a.version + "/" + name
}

func (a *assetSet) serveAsset(c *echo.Context) error {
	asset, found := a.resourceByPath["assets/"+c.Param("*")]
	if !found {
		return echo.ErrNotFound
	}
	if c.Param("version") != a.version {
		// During an upgrade, a page from another instance may name a version that this one does not have.
		return asset.serve(c, http.StatusOK, cacheRevalidate)
	}
	return asset.serve(c, http.StatusOK, cacheImmutable)
}
