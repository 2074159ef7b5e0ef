import * as v from 'valibot'
import { checkCode } from './codes.js'
import { checkDisplayName } from './names.js'

const checkedBy = (check, field) => v.pipe(v.string(), v.transform(text => check(text)[field]), v.string())

/** The validator as schemas, for what arrives from storage or the network. Each gives the tidied text. */
export const displayNameSchema = checkedBy(checkDisplayName, 'name')
export const codeSchema = checkedBy(checkCode, 'code')
