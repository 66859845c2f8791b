package httpapi

import (
	"context"
	"mime"
	"net/http"
	"os"
	"time"

	"nocturn/server/api"
	"nocturn/server/internal/account"
)

// UploadAttachment streams the request body to the attachment store.
func (h *ChatHandler) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	stored, err := h.Chat.UploadAttachment(ctx, account.GetPrincipal(ctx), request.ID, request.Params.FileName, request.Body)
	return api.UploadAttachment201JSONResponse(stored), err
}

// DownloadAttachment serves a message's file.
func (h *ChatHandler) DownloadAttachment(ctx context.Context, request api.DownloadAttachmentRequestObject) (api.DownloadAttachmentResponseObject, error) {
	stored, file, err := h.Chat.OpenAttachment(ctx, account.GetPrincipal(ctx), request.ID)
	return fileResponse{request: getRequest(ctx), file: file, fileName: stored.FileName}, err
}

// fileResponse answers range requests, which the generated responses cannot. It closes file.
type fileResponse struct {
	request  *http.Request
	file     *os.File
	fileName string
}

// VisitDownloadAttachmentResponse sends headers that keep a browser from running the file as a page, whatever it holds.
func (r fileResponse) VisitDownloadAttachmentResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", "application/octet-stream")
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.fileName}))
	header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Cache-Control", "no-store")
	http.ServeContent(writer, r.request, "", time.Time{}, r.file)
	return r.file.Close()
}
