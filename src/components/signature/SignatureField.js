// The signing pad as a form's field. `padRef` is the pad's own.
import {Button, Field, useFormField} from '~components/kit';
import {SignaturePad} from './SignaturePad';

export const SignatureField = ({name, label = 'Signature', hint, padRef}) => {
  const {value, error, setValue} = useFormField(name);
  return (
    <Field {...{label, hint, error}}>
      <SignaturePad
        ref={padRef}
        value={value ?? ''}
        invalid={!!error}
        onChange={setValue}
      />
      <Button
        variant="link"
        label="Clear signature"
        disabled={!value}
        style={AT_START}
        onPress={() => setValue('')}
      />
    </Field>
  );
};

const AT_START = {alignSelf: 'flex-start'};
