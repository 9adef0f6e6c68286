package application

import (
	"beres/server/internal/account"
	"beres/server/internal/aikey"
	"beres/server/internal/auth"
	"beres/server/internal/chat"
	"beres/server/internal/config"
	"beres/server/internal/connector"
	"beres/server/internal/datasync"
	"beres/server/internal/events"
	"beres/server/internal/httpapi"
	"beres/server/internal/jobs"
	"beres/server/internal/llm"
	"beres/server/internal/oauth"
	"beres/server/internal/proposal"
	"beres/server/internal/ratelimit"
	"beres/server/internal/routine"
	"beres/server/internal/statement"
	"beres/server/internal/summary"
)

func (a *Application) buildServices(settings config.Config, dependencies Dependencies) {
	store := a.Store
	limiter := ratelimit.NewLimiter(store.Queries, a.Keyring, store.Now)
	sessions := auth.NewService(store, a.Keyring, limiter, dependencies.CodeSender, settings.SessionKey)
	summaries := summary.NewService(store)
	model := llm.NewClient(settings.Providers)
	messages := chat.NewService(store, model)

	a.Handlers = &httpapi.Handlers{
		PingDatabase: a.Pool.Ping,
		Auth:         sessions,
		Account:      account.NewService(store, sessions.EndSessionsForDeletion, oauth.DeleteUserGrants),
		Sync:         datasync.NewService(store, sessions, summaries.WriteIfDue),
		Events:       events.NewHub(a.Pool),
		AiKeys:       aikey.NewService(store, limiter, model),
		Routines:     routine.NewService(store),
		Proposals:    proposal.NewService(store),
		OAuth:        oauth.NewService(store, a.Keyring, limiter, settings.PublicURL),
		Statements:   statement.NewService(store, limiter),
		Connector:    connector.NewService(store, limiter),
	}
	a.workers = append(a.workers, a.Handlers.Events.Run, messages.RunWorker)
	a.Jobs = []jobs.Job{
		{Name: "write morning summaries", Schedule: jobs.EveryMinute, Run: summaries.WriteAllDue},
		{Name: "run routines", Schedule: jobs.EveryMinute, Run: a.Handlers.Routines.RunAllDue},
		{Name: "expire proposals", Schedule: jobs.EveryMinute, Run: a.Handlers.Proposals.ExpirePending},
		{Name: "resume interrupted messages", Schedule: jobs.EveryMinute, Run: messages.ResumeInterrupted},
		{Name: "delete abandoned statement previews", Schedule: jobs.EveryMinute, Run: a.Handlers.Statements.DeleteAbandonedPreviews},
		{Name: "purge deleted accounts", Schedule: jobs.EveryMinute, Run: a.Handlers.Account.PurgeDeleted},
		{Name: "erase deleted records", Schedule: jobs.Nightly, Run: store.EraseDeletedContent},
		{Name: "delete old mutation ids", Schedule: jobs.Nightly, Run: a.Handlers.Sync.DeleteOldMutations},
		{Name: "delete expired credentials", Schedule: jobs.Nightly, Run: a.Handlers.Auth.DeleteExpiredCredentials},
		{Name: "delete expired OAuth rows", Schedule: jobs.Nightly, Run: a.Handlers.OAuth.DeleteExpired},
		{Name: "delete expired rate limits", Schedule: jobs.Nightly, Run: limiter.DeleteExpiredCounters},
	}
}
