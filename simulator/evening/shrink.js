import { playEvening } from './index.js'

const without = (list, index) => list.filter((_, at) => at !== index)

/** Plans that are one step simpler: with a take, a fault, a choice or the last phone taken away. */
function * simplerPlans (plan) {
  const { takes, phones } = plan
  const withTake = (index, change) => ({ ...plan, takes: takes.with(index, { ...takes[index], ...change }) })
  if (takes.length > 1) for (const index of takes.keys()) yield { ...plan, takes: without(takes, index) }
  for (const [index, take] of takes.entries()) {
    for (const at of take.faults.keys()) yield withTake(index, { faults: without(take.faults, at) })
    for (const choice of ['isHasty', 'skipAfterMs', 'then']) {
      if (take[choice]) yield withTake(index, { [choice]: undefined })
    }
  }
  if (plan.keepers.length > 0) yield { ...plan, keepers: [] }
  const isLastSpared = takes.every(take => take.faults.every(fault => fault.phone < phones.length - 1))
  if (phones.length > 2 && isLastSpared) yield { ...plan, phones: phones.slice(0, -1), keepers: [] }
}

/** The simplest plan found that still shows this kind of problem. */
export async function shrinkPlan (plan, kind) {
  for (const simpler of simplerPlans(plan)) {
    const { problems } = await playEvening(simpler)
    if (problems.some(problem => problem.kind === kind)) return shrinkPlan(simpler, kind)
  }
  return plan
}
