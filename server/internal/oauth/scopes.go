package oauth

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"beres/server/internal/domain"
)

var supportedScopes = []string{string(domain.ScopeSummaryRead), string(domain.ScopeProposalsCreate)}

// selectScopes ignores unknown names in the scope parameter, and defaults to every scope.
func selectScopes(parameter string) []string {
	requested := strings.Fields(parameter)
	selected := lo.Filter(supportedScopes, func(scope string, _ int) bool { return slices.Contains(requested, scope) })
	if len(selected) == 0 {
		return supportedScopes
	}
	return selected
}

func convertScopes(names []string) []domain.Scope {
	return lo.Map(names, func(name string, _ int) domain.Scope { return domain.Scope(name) })
}
