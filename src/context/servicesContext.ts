import type { Services } from '../types/services'
import { createRequiredContext } from './requiredContext'

export const [ServicesContext, useServices] =
    createRequiredContext<Services>('ServicesContext')
