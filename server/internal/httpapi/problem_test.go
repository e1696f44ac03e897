package httpapi

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"testing"

	"saturdayfive/server/api"
	"saturdayfive/server/internal/athletesync/syncfixture"
	"saturdayfive/server/internal/domain"
)

func TestEveryProblemCodeOfTheContractHasAStatus(t *testing.T) {
	spec, err := api.GetSpec()
	syncfixture.RequireNoError(t, err)
	var contractCodes []domain.Code
	for _, code := range spec.Components.Schemas["ProblemCode"].Value.Enum {
		contractCodes = append(contractCodes, domain.Code(code.(string)))
	}
	slices.Sort(contractCodes)

	syncfixture.AssertEqual(t, contractCodes, slices.Sorted(maps.Keys(statusesByCode)))
}

func TestTimeoutIsServiceUnavailable(t *testing.T) {
	failure := classifyError(fmt.Errorf("read account: %w", context.DeadlineExceeded))

	syncfixture.AssertEqual(t, domain.CodeServiceUnavailable, failure.Code)
}
