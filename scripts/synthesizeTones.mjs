// Writes the alert tones to assets/tones/ as 16-bit mono PCM, which iOS and Android both accept
// as notification sounds. The output is deterministic.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 22_050;
const FADE_SECONDS = 0.006;
const OUTPUT_DIRECTORY = new URL('../assets/tones/', import.meta.url);

// Amplitudes of the harmonics. More harmonics sound harsher and carry further on a phone speaker.
const SOFT = [1];
const BELL = [1, 0.35, 0.12];
const BRIGHT = [1, 0.2, 0.4, 0.1, 0.2];
const SQUARE = [1, 0, 0.33, 0, 0.2];

function repeatNotes(count, periodSeconds, notes) {
  return Array.from({ length: count }, (_, index) =>
    notes.map((note) => ({ ...note, start: note.start + index * periodSeconds })),
  ).flat();
}

function buildSequence(frequencies, spacingSeconds, note) {
  return frequencies.map((hz, index) => ({ ...note, hz, start: index * spacingSeconds }));
}

// In ascending order of urgency: each tone is longer and louder than the one before.
// `start` and `duration` are in seconds; `decay` is the exponential rate per second.
const TONES = {
  drop: {
    peak: 0.45,
    harmonics: SOFT,
    notes: [{ start: 0, duration: 0.45, hz: 620, endHz: 1100, decay: 11 }],
  },
  chime: {
    peak: 0.6,
    harmonics: BELL,
    notes: buildSequence([784, 1175], 0.2, { duration: 1.1, decay: 4.5 }),
  },
  ripple: {
    peak: 0.75,
    harmonics: BELL,
    notes: repeatNotes(2, 0.85, buildSequence([659, 831, 988, 1319], 0.11, { duration: 0.7, decay: 5 })),
  },
  pulse: {
    peak: 0.8,
    harmonics: BRIGHT,
    notes: repeatNotes(4, 0.8, buildSequence([932, 932, 932], 0.16, { duration: 0.1 })),
  },
  beacon: {
    peak: 0.9,
    harmonics: BRIGHT,
    notes: repeatNotes(6, 0.75, buildSequence([1397, 1047], 0.28, { duration: 0.26 })),
  },
  siren: {
    peak: 0.98,
    harmonics: SQUARE,
    notes: repeatNotes(8, 0.75, [
      { start: 0, duration: 0.45, hz: 700, endHz: 1650 },
      { start: 0.45, duration: 0.3, hz: 1650, endHz: 700 },
    ]),
  },
};

function getNoteSample({ duration, hz, endHz = hz, decay = 0 }, harmonics, seconds) {
  const cycles = hz * seconds + ((endHz - hz) * seconds ** 2) / (2 * duration);
  const fade = Math.min(1, seconds / FADE_SECONDS, (duration - seconds) / FADE_SECONDS);
  const wave = harmonics.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin(2 * Math.PI * (index + 1) * cycles),
    0,
  );
  return wave * fade * Math.exp(-decay * seconds);
}

function renderTone({ peak, harmonics, notes }) {
  const totalSeconds = Math.max(...notes.map((note) => note.start + note.duration));
  const samples = new Float64Array(Math.ceil(totalSeconds * SAMPLE_RATE_HZ));
  for (const note of notes) {
    const offset = Math.floor(note.start * SAMPLE_RATE_HZ);
    for (let index = 0; index < Math.floor(note.duration * SAMPLE_RATE_HZ); index++) {
      samples[offset + index] += getNoteSample(note, harmonics, index / SAMPLE_RATE_HZ);
    }
  }
  const maximum = samples.reduce((largest, sample) => Math.max(largest, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / maximum) * peak);
}

function encodeWav(samples) {
  const headerBytes = 44;
  const wav = Buffer.alloc(headerBytes + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), headerBytes + index * 2);
  });
  return wav;
}

for (const [name, tone] of Object.entries(TONES)) {
  writeFileSync(new URL(`tone_${name}.wav`, OUTPUT_DIRECTORY), encodeWav(renderTone(tone)));
}
