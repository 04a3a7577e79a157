import { createContext, useContext } from 'react';

export const DevicesContext = createContext(null);

/** The devices a screen drives itself: camera, recorder, picker, screenshots and system. */
export const useDevices = () => useContext(DevicesContext);
