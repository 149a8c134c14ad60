// One of the member's own choices, kept on this device.
import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {preferenceSet, selectPreference} from '~redux/preferences';
import {useDevice} from './useDevice';

export const usePreference = (name, fallback) => {
  const {store, commit} = useDevice();
  const value = useSelector(state => selectPreference(state, name));
  const setValue = useCallback(
    next => {
      const {memberId} = store.getState().account;
      const action = preferenceSet({memberId, name, value: next});
      // It shows at once. With a full disk it lasts until the app closes.
      store.dispatch(action);
      return commit(() => action).catch(() => {});
    },
    [store, commit, name],
  );
  return [value ?? fallback, setValue];
};
