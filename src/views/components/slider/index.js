export { Slider } from './slider.js'
export { adjustableProps } from './adjustable.js'
