import {createContext, useContext} from 'react';

/** Everything that touches the device or the outside, as the entry point handed it in. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
