// What was typed into the form of a record that has gone since, to be copied or discarded.
import {Button, Text, TitledCard} from '~components/kit';
import {useKeptDraft} from '~hooks/useDraft';

export const LeftoverDraft = ({draftKey}) => {
  const {draft, drop} = useKeptDraft(draftKey);
  // A chosen record is held as its id, which tells nobody anything.
  const typed = Object.entries(draft?.values ?? {}).filter(
    ([name, value]) => value && typeof value === 'string' && !/Id$/.test(name),
  );
  return (
    typed.length > 0 && (
      <TitledCard title="You had not saved this">
        {typed.map(([name, text]) => (
          <Text key={name} selectable>
            {text}
          </Text>
        ))}
        <Button variant="dangerOutline" label="Discard" onPress={drop} />
      </TitledCard>
    )
  );
};
