import { createContext, useContext } from 'react'

export const AppContext = createContext(null)

export const useServices = () => useContext(AppContext).services
export const useDevice = () => useContext(AppContext).device
