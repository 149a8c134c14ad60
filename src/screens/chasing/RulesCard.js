// Which rules are on: in Settings, and above what will go next.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {Button, TitledCard, ValueLine} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {RulesSheet} from './RulesSheet';
import {overdueRuleWords} from './wording';

export const RulesCard = ({children}) => {
  const {business, canChange} = useAccount();
  const [editing, setEditing] = useState(false);
  return (
    <TitledCard
      title="Reminders to customers"
      link={
        canChange('manageBusiness') && {
          label: 'Change',
          onPress: () => setEditing(true),
        }
      }>
      <ValueLine label="Invoices" value={overdueRuleWords(business)} />
      <ValueLine
        label="Visits"
        value={business.remindsOfVisits ? 'The day before' : 'Off'}
      />
      {children}
      {editing && <RulesSheet onClose={() => setEditing(false)} />}
    </TitledCard>
  );
};

export const RulesSection = () => {
  const {navigate} = useNavigation();
  return (
    <RulesCard>
      <Button
        variant="outline"
        icon={Clock}
        label="What will go next"
        onPress={() => navigate('Automatic')}
      />
    </RulesCard>
  );
};
