// Package demomedia generates the files of the demo conversations.
package demomedia

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math"
	"time"
)

// The size of the photo, in pixels.
const (
	PhotoWidth  = 960
	PhotoHeight = 420
)

const (
	bayWidth, bayHeight = 240, 105
	sampleRateHertz     = 8000
	toneHertz           = 196
	waveformBarCount    = 28
)

// DrawRackPhoto returns a PNG of a disk shelf with one amber light.
func DrawRackPhoto() ([]byte, error) {
	photo := image.NewRGBA(image.Rect(0, 0, PhotoWidth, PhotoHeight))
	fill := func(x, y, width, height int, rgb uint32) {
		uniform := image.NewUniform(color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xff})
		draw.Draw(photo, image.Rect(x, y, x+width, y+height), uniform, image.Point{}, draw.Src)
	}
	fill(0, 0, PhotoWidth, PhotoHeight, 0x111827)
	for y := 0; y < PhotoHeight; y += bayHeight {
		for x := 0; x < PhotoWidth; x += bayWidth {
			fill(x+6, y+6, bayWidth-12, bayHeight-12, 0x334160)
			for slotX := x + 20; slotX < x+170; slotX += 20 {
				fill(slotX, y+20, 10, bayHeight-40, 0x1b2338)
			}
			fill(x+192, y+46, 26, 38, 0x64748b)
			fill(x+198, y+20, 14, 14, 0x4ade80)
		}
	}
	fill(2*bayWidth+194, bayHeight+16, 22, 22, 0xffa059)

	var encoded bytes.Buffer
	err := png.Encode(&encoded, photo)
	return encoded.Bytes(), err
}

// SynthesizeVoiceNote returns an 8-bit WAV file of a tone that rises and falls like speech, and its waveform.
func SynthesizeVoiceNote(duration time.Duration) (content []byte, waveform []int) {
	getLevel := func(seconds float64) float64 {
		return 0.15 + 0.85*math.Abs(math.Sin(seconds*5.9)*math.Cos(seconds*1.3))
	}
	sampleCount := uint32(duration.Seconds() * sampleRateHertz)
	appendUint32 := binary.LittleEndian.AppendUint32

	content = appendUint32([]byte("RIFF"), 36+sampleCount)
	content = append(content, "WAVEfmt \x10\x00\x00\x00\x01\x00\x01\x00"...) // PCM, one channel
	content = appendUint32(appendUint32(content, sampleRateHertz), sampleRateHertz)
	content = appendUint32(append(content, "\x01\x00\x08\x00data"...), sampleCount) // 1 byte per sample
	for index := range sampleCount {
		seconds := float64(index) / sampleRateHertz
		content = append(content, byte(128+30*getLevel(seconds)*math.Sin(2*math.Pi*toneHertz*seconds)))
	}
	for index := range waveformBarCount {
		waveform = append(waveform, int(100*getLevel(duration.Seconds()*float64(index)/waveformBarCount)))
	}
	return content, waveform
}
