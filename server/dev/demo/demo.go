// Package demo fills an account with realistic data, dated around the present.
package demo

import (
	"context"
	"errors"
	"time"

	"cloud.google.com/go/civil"

	"beres/server/internal/application"
	"beres/server/internal/domain"
	"beres/server/internal/records"
	"beres/server/internal/summary"
)

// Email is the address of the dev server's demo account.
const Email = "demo@beres.test"

const timeZone = "Asia/Jakarta"

// calendar builds dates and instants relative to now.
type calendar struct {
	now time.Time
}

func (c calendar) getDate(dayOffset int) civil.Date {
	return civil.DateOf(c.now).AddDays(dayOffset)
}

func (c calendar) getInstant(dayOffset, hour, minute int) time.Time {
	return civil.DateTime{Date: c.getDate(dayOffset), Time: civil.Time{Hour: hour, Minute: minute}}.In(c.now.Location())
}

// SeedAccount creates and fills the account of email. It leaves an account that is in use unchanged.
func SeedAccount(ctx context.Context, app *application.Application, email string) error {
	return writeAccount(ctx, app, email, func(tx *records.Tx) error {
		profile, profileErr := tx.GetProfile(ctx)
		location, locationErr := domain.LoadLocation(timeZone)
		if err := errors.Join(profileErr, locationErr); err != nil || profile.OnboardedAt != nil {
			return err
		}
		profile.OnboardedAt = &tx.Now
		days := calendar{now: tx.Now.In(location)}
		seeds := []domain.Record{profile}
		for _, build := range []func(calendar) []domain.Record{buildPlans, buildMoney, buildAssistantData} {
			seeds = append(seeds, build(days)...)
		}
		return records.Save(ctx, tx, seeds...)
	})
}

// WriteMorningSummary gives the account of email today's summary, also before its summary time.
func WriteMorningSummary(ctx context.Context, app *application.Application, email string) error {
	return writeAccount(ctx, app, email, func(tx *records.Tx) error {
		profile, location, err := tx.GetProfileAndLocation(ctx)
		if err != nil {
			return err
		}
		return summary.CreateIfMissing(ctx, tx, profile, domain.ToLocalDate(tx.Now, location))
	})
}

func writeAccount(ctx context.Context, app *application.Application, email string, run func(tx *records.Tx) error) error {
	userID, err := app.Handlers.Auth.EnsureAccount(ctx, email, domain.LocaleEn, timeZone)
	if err != nil {
		return err
	}
	return app.Store.Write(ctx, userID, run)
}
