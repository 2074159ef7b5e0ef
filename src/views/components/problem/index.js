export { NextSteps, Problem } from './problem.js'
