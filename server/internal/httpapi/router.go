// Package httpapi is the HTTP layer. A handler binds, calls one service method and responds.
package httpapi

import (
	"context"
	"fmt"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"beres/server/internal/account"
	"beres/server/internal/aikey"
	"beres/server/internal/auth"
	"beres/server/internal/connector"
	"beres/server/internal/datasync"
	"beres/server/internal/domain"
	"beres/server/internal/events"
	"beres/server/internal/oauth"
	"beres/server/internal/proposal"
	"beres/server/internal/routine"
	"beres/server/internal/statement"
)

// minCompressedBytes keeps gzip's cost off the small responses, which are most of them.
const minCompressedBytes = 4096

// Handlers implements the contract's operations with the services.
type Handlers struct {
	PingDatabase func(ctx context.Context) error
	Auth         *auth.Service
	Account      *account.Service
	Sync         *datasync.Service
	Events       *events.Hub
	AiKeys       *aikey.Service
	Routines     *routine.Service
	Proposals    *proposal.Service
	OAuth        *oauth.Service
	Connector    *connector.Service
	Statements   *statement.Service
}

// NewRouter returns the server's routes. It reads X-Forwarded-For only from trustedProxies.
func NewRouter(handlers *Handlers, trustedProxies []string) (*gin.Engine, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	// A larger upload would be written to a temporary file in plain form.
	router.MaxMultipartMemory = maxUploadBytes
	router.Use(
		logRequest,
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes)),
		gin.CustomRecoveryWithWriter(nil, respondPanic),
		setSecurityHeaders,
		limitBody,
	)
	router.NoRoute(func(c *gin.Context) {
		respondError(c, domain.Errorf(domain.ErrorCodeNotFound, "no route matches the method and path"))
	})
	RegisterHandlersWithOptions(router.Group("", handlers.requireSession), handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondBindError(c, err) },
	})
	handlers.registerConnectorRoutes(router)
	return router, nil
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}
