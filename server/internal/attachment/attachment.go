// Package attachment stores the files of chat messages. Callers check access.
package attachment

import (
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
)

const defaultFileName = "file"

// photoTypes are the raster formats that both phone platforms decode. SVG is excluded: it can hold scripts.
var photoTypes = []string{"image/jpeg", "image/png", "image/gif", "image/webp", "image/bmp", "image/heic", "image/heif", "image/avif"}

// audioContainerTypes are containers whose header does not tell an audio-only recording from a video.
var audioContainerTypes = []string{"video/mp4", "video/webm"}

// Attachment describes a stored file, whose name on disk is ID.
type Attachment struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	UploaderID     uuid.UUID
	FileName       string
	ContentType    string
	SizeBytes      int64
	// ExpiresAt is nil while a message uses the file.
	ExpiresAt *time.Time
}

// IsPhoto reports whether the content is an image that the app can display.
func (a Attachment) IsPhoto() bool {
	return slices.Contains(photoTypes, a.ContentType)
}

// IsAudio reports whether the content can be a voice note.
func (a Attachment) IsAudio() bool {
	return strings.HasPrefix(a.ContentType, "audio/") || slices.Contains(audioContainerTypes, a.ContentType)
}

// sanitizeFileName drops directories, control characters and the bidirectional overrides that can disguise an extension.
func sanitizeFileName(fileName string) string {
	baseName := fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	printableName := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, baseName)
	if strings.Trim(printableName, ". ") == "" {
		return defaultFileName
	}
	return strings.TrimSpace(printableName)
}
