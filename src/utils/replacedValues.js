// What a person can do about a notice of a replaced value.
import {deleteStep, updateStep} from './steps';

export const putBackSteps = ({id, recordKind, recordId, lost}) => [
  deleteStep('replacedValues', id, {wasPutBack: true}),
  updateStep(recordKind, recordId, lost),
];
