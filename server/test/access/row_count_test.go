package access_test

import (
	"slices"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// memberIndependentOperationIDs need no row for a member whom neither the request nor the response names.
var memberIndependentOperationIDs = []string{
	"listHostFollowers", "createConversation", "listMessages", "listMessageChanges", "uploadAttachment", "downloadAttachment",
}

func TestOperationsLoadNoUnrelatedMember(t *testing.T) {
	t.Parallel()

	require.Equal(t, countRowsByOperation(t, 1), countRowsByOperation(t, 3))
}

// countRowsByOperation calls each operation as the admin of a tenant with memberCount more members in its conversation.
func countRowsByOperation(t *testing.T, memberCount int) map[string]int64 {
	tenant := createTenant(t)
	var memberIDs []uuid.UUID
	for range memberCount {
		memberIDs = append(memberIDs, tenant.server.CreateOperator(t).ID)
	}
	tenant.admin.Post(t, "/conversations/"+tenant.idsByCollection["/conversations"]+"/members", object{"memberIds": memberIDs}).RequireSuccess(t)
	tenant.admin.Put(t, "/servers/"+tenant.idsByCollection["/servers"]+"/hosts/"+tenant.parameters["hostId"]+"/follow", nil).RequireSuccess(t)
	server := tenant.restartWithoutTasks(t)
	var rowCount atomic.Int64
	require.NoError(t, server.DB.Callback().Query().Register("count", func(statement *gorm.DB) { rowCount.Add(statement.RowsAffected) }))

	counts := map[string]int64{}
	for _, operation := range listOperations(t) {
		if slices.Contains(memberIndependentOperationIDs, operation.id) {
			rowCount.Store(0)
			tenant.send(t, server.WithToken(tenant.admin.AccessToken), operation).RequireSuccess(t)
			counts[operation.id] = rowCount.Load()
		}
	}
	require.Len(t, counts, len(memberIndependentOperationIDs))
	return counts
}
