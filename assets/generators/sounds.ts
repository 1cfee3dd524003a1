const SAMPLE_RATE = 44_100
const ATTACK_SECONDS = 0.003
const FADE_OUT_SECONDS = 0.03

interface Tone {
    frequencyHertz: number
    amplitude: number
    startSeconds: number
    /** The time in which the amplitude falls to 1/e. */
    decaySeconds: number
}

const sampleTone = (tone: Tone, seconds: number): number => {
    const elapsedSeconds = Math.max(0, seconds - tone.startSeconds)
    const envelope =
        Math.min(1, elapsedSeconds / ATTACK_SECONDS) *
        Math.exp(-elapsedSeconds / tone.decaySeconds)
    const phase = 2 * Math.PI * tone.frequencyHertz * elapsedSeconds
    return tone.amplitude * envelope * Math.sin(phase)
}

/** Returns samples whose largest magnitude is `peak` (0 to 1). */
const mixTones = (
    tones: Tone[],
    durationSeconds: number,
    peak: number,
): number[] => {
    const length = Math.round(durationSeconds * SAMPLE_RATE)
    const samples = Array.from({ length }, (_, index) => {
        const seconds = index / SAMPLE_RATE
        const gain = Math.min(1, (durationSeconds - seconds) / FADE_OUT_SECONDS)
        return tones.reduce(
            (sum, tone) => sum + gain * sampleTone(tone, seconds),
            0,
        )
    })
    const maximum = samples.reduce(
        (largest, sample) => Math.max(largest, Math.abs(sample)),
        0,
    )
    return samples.map(sample => (sample * peak) / maximum)
}

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM. */
const encodeWav = (samples: number[]): Buffer => {
    const pcm = Int16Array.from(samples, sample => sample * 0x7fff)
    const header = Buffer.alloc(44)
    header.write('RIFF', 0)
    header.writeUInt32LE(36 + pcm.byteLength, 4)
    header.write('WAVEfmt ', 8)
    header.writeUInt32LE(16, 16) // Size of the format chunk
    header.writeUInt16LE(1, 20) // PCM
    header.writeUInt16LE(1, 22) // Channel count
    header.writeUInt32LE(SAMPLE_RATE, 24)
    header.writeUInt32LE(SAMPLE_RATE * 2, 28) // Bytes per second
    header.writeUInt16LE(2, 32) // Bytes per sample
    header.writeUInt16LE(16, 34) // Bits per sample
    header.write('data', 36)
    header.writeUInt32LE(pcm.byteLength, 40)
    return Buffer.concat([header, Buffer.from(pcm.buffer)])
}

/** A low click under a coin's inharmonic partials. Quiet, because it plays hundreds of times a day. */
export const createTapSound = (): Buffer => {
    const tones = [
        { frequencyHertz: 620, amplitude: 0.8, decaySeconds: 0.008 },
        { frequencyHertz: 1320, amplitude: 1, decaySeconds: 0.024 },
        { frequencyHertz: 2090, amplitude: 0.4, decaySeconds: 0.02 },
        { frequencyHertz: 3380, amplitude: 0.12, decaySeconds: 0.012 },
    ].map(partial => ({ ...partial, startSeconds: 0 }))
    return encodeWav(mixTones(tones, 0.12, 0.4))
}

const NOTE_HERTZ = { C4: 261.63, G4: 392, C5: 523.25, E5: 659.26, G5: 783.99 }
const BRASS_HARMONIC_AMPLITUDES = [1, 0.7, 0.45, 0.25, 0.12, 0.05]

const createBrassNote = (
    note: keyof typeof NOTE_HERTZ,
    startSeconds: number,
    decaySeconds: number,
): Tone[] =>
    BRASS_HARMONIC_AMPLITUDES.map((amplitude, index) => ({
        frequencyHertz: NOTE_HERTZ[note] * (index + 1),
        amplitude,
        startSeconds,
        decaySeconds,
    }))

/** A rising arpeggio that ends on a C major chord. */
export const createFanfareSound = (): Buffer => {
    const arpeggio = (['G4', 'C5', 'E5', 'G5'] as const).flatMap(
        (note, index) => createBrassNote(note, index * 0.11, 0.09),
    )
    const upbeat = createBrassNote('E5', 0.53, 0.07)
    const chord = (['C4', 'C5', 'E5', 'G5'] as const).flatMap((note, index) =>
        createBrassNote(note, 0.64 + index * 0.008, 0.24),
    )
    return encodeWav(mixTones([...arpeggio, ...upbeat, ...chord], 1.6, 0.8))
}
