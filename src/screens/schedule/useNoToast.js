// Clears the toast when a sheet or a form opens, where its Undo would seem to be theirs.
import {useEffect} from 'react';
import {hideToast} from '~utils/notices';

export const useNoToast = () => useEffect(hideToast, []);
