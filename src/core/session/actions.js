import { createAction } from '@reduxjs/toolkit'

export const sessionActions = { leaveTapped: createAction('session/leaveTapped') }
