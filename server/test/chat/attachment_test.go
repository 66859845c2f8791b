package chat_test

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
)

const (
	maxAttachmentBytes    = 25 << 20
	attachmentCleanupTask = "delete_expired_attachments"
)

func (g groupFixture) listStoredFiles(t *testing.T) []os.DirEntry {
	t.Helper()
	entries, err := os.ReadDir(g.server.Config.AttachmentDirectory)
	require.NoError(t, err)
	return entries
}

func TestPhotoIsDownloadedThroughAnotherReplica(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	content := encodePNG(t)
	uploaded := group.lead.uploadBytes(t, group.id, "rack.txt", content)
	sent := group.lead.sendMessage(t, buildFileMessage(group.id, api.MessageKindPhoto, uploaded.ID))

	response := group.operator.WithReplica(group.server.StartReplica(t)).Get(t, *sent.AttachmentURL)

	require.Equal(t, "image/png", sent.Attachment.ContentType)
	require.Equal(t, content, response.Body)
}

func TestDownloadAnswersRangeRequests(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	sent := group.lead.sendDocument(t, group.id, "digits.txt", "0123456789")

	response := group.operator.WithHeader("Range", "bytes=2-4").Get(t, *sent.AttachmentURL)

	require.Equal(t, http.StatusPartialContent, response.StatusCode)
	require.Equal(t, "234", string(response.Body))
}

func TestDownloadNeverRunsAsPage(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	sent := group.lead.sendDocument(t, group.id, "status report.html", "<html><body>Status</body></html>")

	header := group.operator.Get(t, *sent.AttachmentURL).Header

	require.Equal(t, "application/octet-stream", header.Get("Content-Type"))
	require.Equal(t, `attachment; filename="status report.html"`, header.Get("Content-Disposition"))
	require.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	require.Contains(t, header.Get("Content-Security-Policy"), "sandbox")
}

func TestStoredNameIsGenerated(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	uploaded := group.lead.uploadBytes(t, group.id, "../notes.txt", []byte("Notes"))

	require.Equal(t, "notes.txt", uploaded.FileName)
	require.Equal(t, uploaded.ID.String(), group.listStoredFiles(t)[0].Name())
}

func TestPhotoNeedsImageContent(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	uploaded := group.lead.uploadBytes(t, group.id, "photo.png", []byte(`<svg xmlns="http://www.w3.org/2000/svg"></svg>`))

	group.lead.requireRejection(t, http.StatusBadRequest, "message.send", buildFileMessage(group.id, api.MessageKindPhoto, uploaded.ID))
}

func TestVoiceNoteAcceptsTheContainersOfBothPlatforms(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	for _, brand := range []string{"M4A ", "mp42"} {
		uploaded := group.lead.uploadBytes(t, group.id, "Voice note.m4a", []byte("\x00\x00\x00\x18ftyp"+brand+"\x00\x00\x00\x00isommp42"))
		command := buildFileMessage(group.id, api.MessageKindVoice, uploaded.ID)
		command.Media = &api.MediaDetails{DurationMs: new(300_000), Waveform: &[]int{0, 50, 100}}

		group.lead.sendMessage(t, command)

		require.Equal(t, command.Media, group.operator.listMessages(t, group.id, "kind=voice").Items[0].Media)
	}
}

func TestUploadAcceptsTheMaximumSize(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	uploaded := group.lead.uploadBytes(t, group.id, "dump.bin", make([]byte, maxAttachmentBytes))

	require.EqualValues(t, maxAttachmentBytes, uploaded.SizeBytes)
}

func TestOversizedUploadOfUnknownLengthLeavesNoFile(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	chunkedBody := io.MultiReader(bytes.NewReader(make([]byte, maxAttachmentBytes+1)))

	group.lead.uploadFile(t, group.id, "dump.bin", chunkedBody).RequireProblem(t, http.StatusRequestEntityTooLarge)

	require.Empty(t, group.listStoredFiles(t))
}

func TestEmptyUploadIsRejected(t *testing.T) {
	t.Parallel()
	group := startGroup(t)

	group.lead.uploadFile(t, group.id, "empty.txt", bytes.NewReader(nil)).RequireProblem(t, http.StatusBadRequest)
}

func TestUploadIsUsableOnlyByItsUploaderInItsConversation(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	uploaded := group.lead.uploadBytes(t, group.id, "notes.txt", []byte("Notes"))
	direct := group.lead.openDirect(t, group.operator.ID)

	group.operator.requireRejection(t, http.StatusBadRequest, "message.send", buildFileMessage(group.id, api.MessageKindDocument, uploaded.ID))
	group.lead.requireRejection(t, http.StatusBadRequest, "message.send", buildFileMessage(direct.ID, api.MessageKindDocument, uploaded.ID))
	group.operator.Get(t, "/attachments/"+uploaded.ID.String()).RequireProblem(t, http.StatusNotFound)
}

func TestDeletingMessageErasesItsFile(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	sent := group.lead.sendDocument(t, group.id, "notes.txt", "Notes")

	group.lead.Delete(t, getMessagePath(sent.ID)).RequireSuccess(t)

	group.operator.Get(t, *sent.AttachmentURL).RequireProblem(t, http.StatusNotFound)
	group.server.RunTask(t, attachmentCleanupTask)
	require.Empty(t, group.listStoredFiles(t))
}

func TestCleanupErasesOnlyUploadsThatWereNeverSent(t *testing.T) {
	t.Parallel()
	group := startGroup(t)
	sent := group.lead.sendDocument(t, group.id, "sent.txt", "Sent")
	group.lead.uploadBytes(t, group.id, "unsent.txt", []byte("Unsent"))

	group.server.Clock.Advance(8 * 24 * time.Hour)
	group.server.RunTask(t, attachmentCleanupTask)

	storedFiles := group.listStoredFiles(t)
	require.Len(t, storedFiles, 1)
	require.Equal(t, sent.Attachment.ID.String(), storedFiles[0].Name())
}
