import { SAMPLE_RATE, framesToMs } from '#core/utils'
import { wrapChannels } from './audio-buffer.js'
import { assertSampleRate } from './graph.js'

const SUCCESS = { status: 'success' }
/** Android has no timestamp to give until its stream has run for a while. */
const BUFFERS_BEFORE_A_TIMESTAMP = { ios: 0, android: 3 }
const failure = message => ({ status: 'error', message })

/** The patched library's AudioRecorder. `listening` holds the recorders whose hardware runs. */
export function defineAudioRecorder ({ hardware, process, system, listening }) {
  return function AudioRecorder () {
    let callback = null
    let isRecording = false
    let closeInput = null

    function halt ({ flush }) {
      closeInput?.({ flush })
      closeInput = null
      listening.delete(recorder)
    }

    function openInput (opened) {
      let stream = null

      function onBuffer ({ samples, firstFrame, heldFrames, waitedMs, input }) {
        if (stream?.id !== input.streamId) stream = { id: input.streamId, buffers: 0 }
        const hasTimestamp = ++stream.buffers > BUFFERS_BEFORE_A_TIMESTAMP[hardware.os]
        const event = {
          buffer: wrapChannels([samples]),
          numFrames: samples.length,
          when: firstFrame / SAMPLE_RATE,
          capturedAtMs: process.uptimeMs() - framesToMs(heldFrames),
          streamId: input.streamId,
          route: input.route,
          latencyMs: hasTimestamp && input.reportedLatencyMs !== null ? input.reportedLatencyMs + waitedMs : NaN
        }
        process.deliver(() => { if (!opened.isCleared) opened.handle(event) })
      }

      listening.add(recorder)
      closeInput = hardware.openInput({
        bufferFrames: opened.bufferLength,
        isSilenced: system.isInputSilenced,
        onBuffer
      })
    }

    const recorder = {
      onAudioReady ({ sampleRate, bufferLength }, handle) {
        assertSampleRate(sampleRate)
        recorder.clearOnAudioReady()
        callback = { bufferLength, handle, isCleared: false, isSpent: false }
        return SUCCESS
      },
      clearOnAudioReady () {
        if (callback) callback.isCleared = true
        callback = null
      },
      start () {
        const problem = isRecording ? 'Recorder is already recording' : system.prepareInput()
        if (problem) return process.answer(failure(problem))
        isRecording = true
        if (callback && !callback.isSpent) openInput(callback)
        return process.answer(SUCCESS)
      },
      stop () {
        if (!isRecording) return process.answer(failure('Recorder is not in recording state.'))
        isRecording = false
        halt({ flush: true })
        if (callback) callback.isSpent = true // It must be registered again.
        return process.answer(SUCCESS)
      }
    }

    // After a call iOS's recorder still counts as recording, but nothing more arrives until it is started afresh.
    system.onInputHalt(() => halt({ flush: false }))
    system.onShutDown(() => halt({ flush: false }))
    return recorder
  }
}
