import assert from 'node:assert/strict'
import { test } from 'node:test'
import { dark, light } from './colours.js'

function luminance (hex) {
  const [red, green, blue] = hex.slice(1).match(/../g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast (a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y)
  return (high + 0.05) / (low + 0.05)
}

for (const [name, theme] of Object.entries({ light, dark })) {
  const keeps = (ratio, fronts, backs) => {
    for (const front of fronts) {
      for (const back of backs) assert.ok(contrast(theme[front], theme[back]) >= ratio, `${front} on ${back}`)
    }
  }

  test(`${name} text keeps a contrast of 4.5 on every ground`, () => {
    keeps(4.5, ['text', 'quiet', 'accentInk', 'goodInk', 'badInk'], ['ground', 'panel', 'head', 'active'])
    keeps(4.5, ['onInk'], ['accentInk', 'goodInk', 'badInk', 'selected'])
  })

  test(`${name} shapes keep a contrast of 3`, () => {
    keeps(3, ['accent', 'outline'], ['ground', 'panel', 'head'])
    keeps(3, ['onAccent'], ['accent'])
  })
}
