import { createContext, useContext } from 'react';

export const DialogsContext = createContext(null);

/**
 * `confirm({title, body, action, cancel?, danger?})` resolves to whether the action was chosen.
 * `menu({title, actions: [{label, title?, icon, detail?, danger?, onPress}]})` runs the chosen action.
 * Both answer once their sheet has gone, so the next dialog or a system picker can follow at once.
 */
export const useDialogs = () => useContext(DialogsContext);
