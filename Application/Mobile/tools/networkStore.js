import {create} from 'zustand';

export const useNetwork = create(() => ({online: true}));

export const watchNetwork = ({network}) => network.watch(online => useNetwork.setState({online}));

/** Calls `listener` each time the phone comes back online. Returns the way to stop. */
export const onReconnect = listener =>
  useNetwork.subscribe((now, before) => now.online && !before.online && listener());
