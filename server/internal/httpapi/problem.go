package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"nocturn/server/internal/apierror"
)

var errMalformedRequest = apierror.NewInvalid("", "The request is malformed. Send JSON with Content-Type: application/json.")

// writeProblem answers with what the client may see of err, and keeps err for the request log.
func writeProblem(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	problem := apierror.Convert(err)
	c.Header("Content-Type", "application/problem+json")
	c.JSON(problem.Status, problem)
}

// writeDecodingProblem replaces the generated code's error, which can quote the request.
func writeDecodingProblem(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = errMalformedRequest
	}
	writeProblem(c, err)
}

func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, cause any) {
		writeProblem(c, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
	})
}
