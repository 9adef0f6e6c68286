package main

import (
	"io/fs"
	"net/http"
	"os"
	"strings"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// buildPreviewHandler adds what only the browser preview needs to api: CORS for Expo's origin and,
// if directory is not empty, the exported app.
func buildPreviewHandler(api http.Handler, directory string) http.Handler {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")

	router := gin.New()
	router.Use(cors.New(corsConfig))
	if directory != "" {
		router.Use(servePreview(os.DirFS(directory)))
	}
	router.Any("/*path", gin.WrapH(api))
	return router
}

func servePreview(files fs.FS) gin.HandlerFunc {
	return func(c *gin.Context) {
		name := strings.TrimPrefix(c.Request.URL.Path, "/")
		// Every page but the server's own OAuth page is a route of the single-page app.
		if c.GetHeader("Sec-Fetch-Dest") == "document" && !strings.HasPrefix(name, "oauth/") {
			name = "index.html"
		}
		if info, err := fs.Stat(files, name); err == nil && !info.IsDir() {
			http.ServeFileFS(c.Writer, c.Request, files, name)
			c.Abort()
		}
	}
}
