// Work that the server would not take, and the way out for it.
import {useSelector} from 'react-redux';
import {selectStranded} from '~sync/rescue/stranded';
import {useDevice} from './useDevice';

// The pieces of sync/rescue/stranded.js.
export const useStranded = () => useSelector(selectStranded);

// The actions of sync/rescue/rescue.js.
export const useRescue = () => useDevice().rescue;
