import { SAMPLE_RATE } from '#core/utils'
import { createParam } from './virtual-param.js'

// A node's `render(frame, count)` gives new arrays: one for mono, two for stereo. `graph.change(fn)` renders all
// that is due before it lets `fn` alter anything, so a change never reaches into the past.

function mixInputs (inputs, frame, count) {
  const rendered = [...inputs].map(input => input.render(frame, count))
  const mixed = Array.from(
    { length: Math.max(1, ...rendered.map(channels => channels.length)) },
    () => new Float32Array(count)
  )
  for (const channels of rendered) {
    mixed.forEach((sum, channel) => {
      const samples = channels[channel] ?? channels[0]
      for (let at = 0; at < count; at++) sum[at] += samples[at]
    })
  }
  return mixed
}

export function createNode (graph, process = channels => channels) {
  const node = {
    inputs: new Set(),
    outputs: new Set(),
    render: (frame, count) => process(mixInputs(node.inputs, frame, count), frame),
    connect: target => graph.change(() => {
      target.inputs.add(node)
      node.outputs.add(target)
    })
  }
  return node
}

export function createGain (graph) {
  const gain = createParam(1, graph)
  return Object.assign(createNode(graph, (channels, frame) => {
    for (let at = 0; at < channels[0].length; at++) {
      const value = gain.valueAt((frame + at) / SAMPLE_RATE)
      for (const samples of channels) samples[at] *= value
    }
    return channels
  }), { gain })
}

export function createStereoPanner (graph) {
  const pan = createParam(0, graph)
  return Object.assign(createNode(graph, (channels, frame) => {
    const isMono = channels.length === 1
    const [left, right = left.slice()] = channels
    for (let at = 0; at < left.length; at++) {
      const position = Math.max(-1, Math.min(1, pan.valueAt((frame + at) / SAMPLE_RATE)))
      const angle = Math.PI / 2 * (isMono ? (position + 1) / 2 : position <= 0 ? position + 1 : position)
      const moved = position <= 0 ? right[at] : left[at]
      left[at] = moved * Math.cos(angle) + (isMono || position > 0 ? 0 : left[at])
      right[at] = moved * Math.sin(angle) + (isMono || position <= 0 ? 0 : right[at])
    }
    return [left, right]
  }), { pan })
}

export function createWaveShaper (graph) {
  let curve = null

  function shape (sample) {
    const position = (curve.length - 1) * (Math.max(-1, Math.min(1, sample)) + 1) / 2
    const below = Math.min(Math.floor(position), curve.length - 2)
    return curve[below] + (curve[below + 1] - curve[below]) * (position - below)
  }

  const node = createNode(graph, channels => curve ? channels.map(samples => samples.map(shape)) : channels)
  return Object.defineProperty(node, 'curve', { get: () => curve, set: value => graph.change(() => { curve = value }) })
}

export function createBufferSource (graph) {
  const frameOf = seconds => Math.max(Math.round(seconds * SAMPLE_RATE), Math.round(graph.now() * SAMPLE_RATE))
  let startFrame = Infinity

  const source = Object.assign(createNode(graph), {
    buffer: null,
    onended: null,
    endFrame: Infinity,
    render: (frame, count) => (source.buffer?.channels ?? [null]).map(samples => {
      const rendered = new Float32Array(count)
      const [from, to] = [Math.max(frame, startFrame), Math.min(frame + count, source.endFrame)]
      if (samples && from < to) rendered.set(samples.subarray(from - startFrame, to - startFrame), from - frame)
      return rendered
    }),
    // A source that is started late plays from its beginning, and stays late.
    start: when => graph.change(() => {
      startFrame = frameOf(when)
      source.endFrame = startFrame + (source.buffer?.channels[0].length ?? 0)
      graph.sources.add(source)
    }),
    stop: when => graph.change(() => { source.endFrame = Math.min(source.endFrame, frameOf(when)) })
  })
  return source
}
