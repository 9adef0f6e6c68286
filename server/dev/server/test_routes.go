package main

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"beres/server/dev/demo"
	"beres/server/dev/standin"
	"beres/server/internal/application"
)

// registerTestRoutes lets an end-to-end test read a sign-in code, move the clock and seed an account.
func registerTestRoutes(app *application.Application, clock *standin.Clock, mailbox *standin.Mailbox) {
	routes := app.Router.Group("/dev")
	routes.GET("/sign-in-code", func(c *gin.Context) {
		c.String(http.StatusOK, mailbox.GetLastCode(c.Query("email")))
	})
	routes.POST("/clock", func(c *gin.Context) {
		now, err := time.Parse(time.RFC3339, c.Query("now"))
		if err == nil {
			clock.Set(now)
			// The scheduler follows the real clock, so the jobs that became due are run here.
			for _, job := range app.Jobs {
				err = errors.Join(err, job.Run(c.Request.Context()))
			}
		}
		respondResult(c, err)
	})
	routes.POST("/demo-account", func(c *gin.Context) {
		respondResult(c, demo.SeedAccount(c.Request.Context(), app, c.Query("email")))
	})
}

func respondResult(c *gin.Context, err error) {
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.Status(http.StatusNoContent)
}
